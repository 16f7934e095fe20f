import { useSaveMember } from '../../hooks/members.js';
import { useWords } from '../../hooks/words.js';
import { Button, ConfirmButton } from '../global/index.js';

function Activation({ member }) {
  const { t } = useWords();
  const save = useSaveMember(member.id);

  return member.active ? (
    <ConfirmButton
      label={t('members.deactivate')}
      question={t('members.deactivateQuestion', { name: member.name })}
      message={t('members.deactivateMessage')}
      busy={save.isPending}
      onConfirm={() => save.mutate({ active: false })}
    />
  ) : (
    <Button
      look="outline"
      label={t('members.reactivate')}
      busy={save.isPending}
      onPress={() => save.mutate({ active: true })}
    />
  );
}

export default Activation;
