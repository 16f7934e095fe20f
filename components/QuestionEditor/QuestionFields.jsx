import { View } from 'react-native';
import { questionKinds } from '../../common/schemas/questions.js';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { optionsOf } from '../../utils/options.js';
import { ofKind } from '../../utils/questionForm.js';
import { ChoiceField } from '../global/index.js';
import ChoiceList from './ChoiceList.jsx';
import LabelRow from './LabelRow.jsx';

function QuestionFields({ at }) {
  const { t } = useWords();
  const name = `questions[${at}]`;
  const { value: question, setValue } = useFormField(name);
  const title = t('questions.editor.question', { number: at + 1 });

  return (
    <View
      role="group"
      aria-label={title}
      className="gap-4 border-b-2 border-line pb-4"
    >
      <LabelRow list="questions" at={at} title={title} />
      <ChoiceField
        name={`${name}.kind`}
        label={t('questions.editor.kindLabel')}
        options={optionsOf(t, 'questions.editor.kind', questionKinds)}
        onChange={kind => setValue(ofKind(question, kind))}
      />
      {question.kind === 'choice' && <ChoiceList name={`${name}.choices`} />}
    </View>
  );
}

export default QuestionFields;
