import { useFormikContext } from 'formik';
import { useWords } from '../../hooks/words.js';
import { reminderInWords } from '../../utils/eventForm.js';
import { ChoiceField } from '../global/index.js';

const USUAL_HOURS = [336, 168, 72, 48, 24, 12, 3, 1];

function ReminderChoice() {
  const { t } = useWords();
  const { initialValues } = useFormikContext();
  const offsets = [
    ...new Set([...USUAL_HOURS, ...initialValues.reminderOffsetsHours]),
  ].sort((a, b) => b - a);

  return (
    <ChoiceField
      multiple
      name="reminderOffsetsHours"
      label={t('events.reminders')}
      hint={t('events.remindersHint')}
      options={offsets.map(value => ({
        value,
        label: reminderInWords(t, value),
      }))}
    />
  );
}

export default ReminderChoice;
