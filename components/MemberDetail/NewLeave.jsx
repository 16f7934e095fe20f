import { periodSchema } from '../../common/schemas/period.js';
import { useToday } from '../../hooks/clubTime.js';
import { useAddLeave } from '../../hooks/leaves.js';
import { useWords } from '../../hooks/words.js';
import { PeriodFields, DialogForm } from '../global/index.js';

function NewLeave({ memberId, onClose }) {
  const { t } = useWords();
  const today = useToday();
  const add = useAddLeave(memberId);
  return (
    <DialogForm
      title={t('leaves.add')}
      schema={periodSchema}
      initialValues={{ from: today, to: '' }}
      mutation={add}
      onClose={onClose}
    >
      <PeriodFields />
    </DialogForm>
  );
}

export default NewLeave;
