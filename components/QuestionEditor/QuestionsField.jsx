import { limits } from '../../common/limits.js';
import { outlineOf } from '../../common/questions.js';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { keyOf, withNewQuestion } from '../../utils/questionForm.js';
import { Button, FieldProblem, Panel, Text } from '../global/index.js';
import QuestionFields from './QuestionFields.jsx';

/** An event's questions. Most events have none, and get only the way to a first. */
function QuestionsField() {
  const { t } = useWords();
  const { value, setValue, error } = useFormField('questions', {
    label: t('questions.title'),
    show: questions => questions.map(outlineOf),
  });
  const adding = (look, words) => (
    <Button
      look={look}
      icon="add"
      label={t(`questions.editor.${words}`)}
      onPress={() => setValue(withNewQuestion(value))}
    />
  );
  if (value.length === 0) return adding('plain', 'first');

  return (
    <Panel padded icon="help-circle-outline" title={t('questions.title')}>
      {value.map((question, at) => (
        <QuestionFields key={keyOf(question)} at={at} />
      ))}
      {error && <FieldProblem text={error} />}
      {value.length < limits.questions ? (
        adding('outline', 'add')
      ) : (
        <Text color="muted">
          {t('questions.editor.most', { max: limits.questions })}
        </Text>
      )}
    </Panel>
  );
}

export default QuestionsField;
