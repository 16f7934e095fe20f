import { useFormikContext } from 'formik';
import { holdersSchema } from '../../common/schemas/seats.js';
import { useWords } from '../../hooks/words.js';
import {
  asEdited,
  holdersOf,
  postsByMember,
  withHolders,
} from '../../utils/seats.js';
import { DialogForm, TextField } from '../global/index.js';
import HoldersField from './HoldersField.jsx';

/** Picks who has a role, beside what else each has that year. Only the form around it saves. */
function ChooseHolders({
  title,
  role,
  isOffice,
  seats,
  people,
  committees,
  onChange,
  onClose,
}) {
  const { t } = useWords();
  const { values: year } = useFormikContext();
  const posts = postsByMember(
    year.officers.members,
    asEdited(committees, year.committees),
  );
  const holders = holdersOf(seats, role);
  const isForMany = holders.length > 1 || (!isOffice && role === 'member');
  const holdersFirst = [...people].sort(
    (a, b) => holders.includes(b.id) - holders.includes(a.id),
  );
  // A dialog's first field takes the focus, and with it the keyboard.
  const titleField = isOffice && (
    <TextField name="role" label={t('years.office')} />
  );

  return (
    <DialogForm
      title={title}
      schema={holdersSchema}
      initialValues={{ role, memberIds: holders }}
      mutation={{
        mutateAsync: chosen => onChange(withHolders(seats, role, chosen)),
      }}
      submit={{ label: t('years.done') }}
      onClose={onClose}
    >
      {!role && titleField}
      <HoldersField people={holdersFirst} posts={posts} isForMany={isForMany} />
      {Boolean(role) && titleField}
    </DialogForm>
  );
}

export default ChooseHolders;
