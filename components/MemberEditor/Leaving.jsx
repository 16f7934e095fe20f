import { leavingSchema } from '../../common/schemas/membership.js';
import { useToday } from '../../hooks/clubTime.js';
import { useSetActive } from '../../hooks/members.js';
import { useWords } from '../../hooks/words.js';
import { DateField, DialogForm, Text } from '../global/index.js';

function Leaving({ member: { id, name }, onClose }) {
  const { t } = useWords();
  return (
    <DialogForm
      title={t('members.deactivateQuestion', { name })}
      schema={leavingSchema}
      initialValues={{ leftOn: useToday() }}
      mutation={useSetActive(id, false)}
      submit={{ label: t('members.deactivate'), look: 'absent' }}
      onClose={onClose}
    >
      <Text>{t('members.deactivateMessage')}</Text>
      <DateField
        name="leftOn"
        label={t('membership.leftOn')}
        hint={t('membership.leftOnHint')}
      />
    </DialogForm>
  );
}

export default Leaving;
