import { limits } from '../../common/limits.js';
import { answers } from '../../common/schemas/responses.js';
import { useFormField } from '../../hooks/forms.js';
import { useWords } from '../../hooks/words.js';
import { optionsOf } from '../../utils/options.js';
import { ChoiceField, StepperField, TextField } from '../global/index.js';

function PhonedFields() {
  const { t } = useWords();
  const { value: answer } = useFormField('answer');
  return (
    <>
      <ChoiceField
        name="answer"
        label={t('tally.answer')}
        options={optionsOf(t, 'events.answer', answers)}
      />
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
