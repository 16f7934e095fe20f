import { clubFieldSchema } from '../../common/schemas/clubFields.js';
import { useSaveClubField } from '../../hooks/clubFields.js';
import { useWords } from '../../hooks/words.js';
import { DialogForm, TextField } from '../global/index.js';

/** Renames a field, or adds one that has no `id` yet. */
function FieldDialog({ field, onClose }) {
  const { t } = useWords();
  return (
    <DialogForm
      title={t(field.id ? 'roster.clubFields.rename' : 'roster.clubFields.add')}
      schema={clubFieldSchema}
      initialValues={field}
      editing={Boolean(field.id)}
      correctable={clubFieldSchema}
      mutation={useSaveClubField(field.id)}
      onClose={onClose}
    >
      <TextField name="name" label={t('roster.clubFields.name')} submits />
    </DialogForm>
  );
}

export default FieldDialog;
