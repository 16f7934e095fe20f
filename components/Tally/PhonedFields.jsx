import { useFormikContext } from 'formik';
import { limits } from '../../common/limits.js';
import { answers } from '../../common/answers.js';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { optionsOf } from '../../utils/options.js';
import { ChoiceField, StepperField, TextField } from '../global/index.js';
import { AnswerFields } from '../Questions/index.js';

function PhonedFields({ questions, saved }) {
  const { t } = useWords();
  const { value: answer } = useFormField('answer');
  const { errors } = useFormikContext();
  const hasBadAnswer = Object.keys(errors).some(path =>
    path.startsWith('answers'),
  );
  return (
    <>
      <ChoiceField
        name="answer"
        label={t('tally.answer')}
        options={optionsOf(t, 'events.answer', answers)}
      />
      {(answer === 'attend' || hasBadAnswer) && (
        <AnswerFields questions={questions} saved={saved} />
      )}
      {answer === 'attend' && (
        <StepperField
          name="guests"
          label={t('events.guests')}
          max={limits.guests}
        />
      )}
      <TextField name="comment" label={t('events.comment')} submits />
    </>
  );
}

export default PhonedFields;
