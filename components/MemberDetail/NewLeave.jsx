import { periodSchema } from '../../common/schemas/period.js';
import { useToday } from '../../hooks/clubTime.js';
import { useAddLeave } from '../../hooks/leaves.js';
import { useWords } from '../../hooks/words.js';
import { PeriodFields, DialogForm } from '../global/index.js';
import Overlaps from './Overlaps.jsx';

function NewLeave({ memberId, onClose }) {
  const { t } = useWords();
  const today = useToday();
  const { add, overlaps } = useAddLeave(memberId);
  return (
    <DialogForm
      title={t('leaves.add')}
      schema={periodSchema}
      initialValues={{ from: today, to: '' }}
      mutation={add}
      submit={overlaps && { label: t('leaves.addAnyway'), look: 'warning' }}
      onClose={onClose}
    >
      <PeriodFields />
      {overlaps && (
        <Overlaps
          leaves={overlaps}
          tried={add.variables}
          onOutdated={add.reset}
        />
      )}
    </DialogForm>
  );
}

export default NewLeave;
