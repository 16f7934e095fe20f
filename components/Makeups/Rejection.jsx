import { rejectionSchema } from '../../common/schemas/makeups.js';
import { useRejectMakeup } from '../../hooks/makeups.js';
import { useWords } from '../../hooks/words.js';
import { DialogForm, TextField } from '../global/index.js';

function Rejection({ makeup, onClose }) {
  const { t } = useWords();
  const reject = useRejectMakeup(makeup.id);
  return (
    <DialogForm
      title={t('makeups.rejectQuestion', { name: makeup.memberName })}

      schema={rejectionSchema}
      initialValues={{ reason: '' }}
      mutation={reject}
      submit={{ look: 'absent', label: t('makeups.reject') }}
      onClose={onClose}
    >
      <TextField
        submits
        name="reason"
        label={t('makeups.reason')}
        hint={t('makeups.reasonHint')}
      />
    </DialogForm>
  );
}

export default Rejection;
