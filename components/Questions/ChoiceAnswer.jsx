import { choiceIn, isFullFor, offerOf } from '../../common/questions.js';
import { useWords } from '../../hooks/words.js';
import { LabelledChoices } from '../global/index.js';

function ChoiceAnswer({ question, answer, saved, disabled, onChange }) {
  const { t } = useWords();
  const chosen = choiceIn(question, answer);
  const options = question.choices.map(choice => ({
    value: choice.id,
    label: offerOf(t, saved, choice),
    disabled: isFullFor(saved, choice),
  }));
  if (chosen) options.push({ value: null, label: t('questions.unanswered') });

  return (
    <LabelledChoices
      label={question.label}
      options={options}
      value={chosen?.id}
      error={
        chosen && isFullFor(saved, chosen) && t('questions.isFull', chosen)
      }
      disabled={disabled}
      onChange={onChange}
    />
  );
}

export default ChoiceAnswer;
