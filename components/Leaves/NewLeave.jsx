import { periodSchema } from '../../common/schemas/period.js';
import { useToday } from '../../hooks/clubTime.js';
import { useAddLeave } from '../../hooks/leaves.js';
import { useWords } from '../../hooks/words.js';
import { PeriodFields } from '../Attendance/index.js';
import { Form, Sheet, SubmitButton } from '../global/index.js';

function NewLeave({ memberId, onClose }) {
  const { t } = useWords();
  const today = useToday();
  const add = useAddLeave(memberId);
  return (
    <Sheet title={t('leaves.add')} onClose={onClose}>
      <Form
        schema={periodSchema}
        initialValues={{ from: today, to: '' }}
        mutation={add}
        onSaved={onClose}
      >
        <PeriodFields />
        <SubmitButton />
      </Form>
    </Sheet>
  );
}

export default NewLeave;
