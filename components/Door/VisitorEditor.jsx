import { visitorSchema } from '../../common/schemas/door.js';
import { useSaveVisitor } from '../../hooks/visitors.js';
import { useWords } from '../../hooks/words.js';
import { DialogForm, TextField, ToggleField } from '../global/index.js';

function VisitorEditor({ eventId, visitor, onClose }) {
  const { t } = useWords();
  const { id, name, club, paid } = visitor;
  const { save, isDouble } = useSaveVisitor(eventId, id);
  return (
    <DialogForm
      title={t(id ? 'attendance.visitors.edit' : 'attendance.visitors.add')}
      schema={visitorSchema}
      initialValues={{ name, club: club ?? '', paid }}
      editing={Boolean(id)}
      correctable={visitorSchema}
      mutation={save}
      submit={
        isDouble && {
          label: t('attendance.visitors.addAnyway'),
          look: 'warning',
        }
      }
      onClose={onClose}
    >
      <TextField
        name="name"
        label={t('attendance.visitors.name')}
        autoCapitalize="words"
      />
      <TextField
        name="club"
        label={t('attendance.visitors.club')}
        autoCapitalize="words"
      />
      <ToggleField name="paid" label={t('attendance.visitors.paid')} />
    </DialogForm>
  );
}

export default VisitorEditor;
