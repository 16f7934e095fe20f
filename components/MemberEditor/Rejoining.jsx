import { rejoiningSchema } from '../../common/schemas/membership.js';
import { useToday } from '../../hooks/clubTime.js';
import { useSetActive } from '../../hooks/members.js';
import { useWords } from '../../hooks/words.js';
import { DateField, DialogForm } from '../global/index.js';
import KindField from './KindField.jsx';

function Rejoining({ member: { id, name, kind, leftOn }, onClose }) {
  const { t, format } = useWords();
  return (
    <DialogForm
      title={t('membership.rejoinQuestion', { name })}
      schema={rejoiningSchema}
      initialValues={{ rejoinedOn: useToday(), kind }}
      mutation={useSetActive(id, true)}
      submit={{ label: t('members.reactivate') }}
      onClose={onClose}
    >
      <DateField
        name="rejoinedOn"
        label={t('membership.rejoinedOn')}
        hint={
          leftOn &&
          t('membership.rejoinedOnHint', { date: format.date(leftOn) })
        }
      />
      <KindField />
    </DialogForm>
  );
}

export default Rejoining;
