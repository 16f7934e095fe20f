import { rejectionSchema } from '../../common/schemas/makeups.js';
import { useRejectMakeup } from '../../hooks/makeups.js';
import { useWords } from '../../hooks/words.js';
import { Form, Sheet, SubmitButton, TextField } from '../global/index.js';

function Rejection({ makeup, onClose }) {
  const { t } = useWords();
  const reject = useRejectMakeup(makeup.id);
  return (
    <Sheet
      title={t('makeups.rejectQuestion', { name: makeup.memberName })}
      onClose={onClose}
    >
      <Form
        schema={rejectionSchema}
        initialValues={{ reason: '' }}
        mutation={reject}
        onSaved={onClose}
      >
        <TextField
          submits
          name="reason"
          label={t('makeups.reason')}
          hint={t('makeups.reasonHint')}
        />
        <SubmitButton look="absent" label={t('makeups.reject')} />
      </Form>
    </Sheet>
  );
}

export default Rejection;
