import { useMe } from '../../hooks/account.js';
import { useSaveMember } from '../../hooks/members.js';
import { useMarkNeverMember } from '../../hooks/membership.js';
import { useWords } from '../../hooks/words.js';
import { Button, Panel, Text } from '../global/index.js';

/** Asks whether the account that the club was made with is a member's, or a clerk's. */
function FirstAccount({ person: { memberId: id, name } }) {
  const { t } = useWords();
  const isMe = useMe().id === id;
  const save = useSaveMember(id);
  const mark = useMarkNeverMember({ id, name });

  return (
    <Panel padded icon="help-circle-outline" title={t('admin.attends.title')}>
      <Text size="lead" bold>
        {t(isMe ? 'admin.attends.you' : 'admin.attends.other', { name })}
      </Text>
      <Text color="muted">{t('admin.attends.hint')}</Text>
      <Button
        look="outline"
        label={t('admin.attends.yes')}
        busy={save.isPending}
        disabled={mark.isPending}
        onPress={() => save.mutate({ kind: 'member', was: { kind: 'member' } })}
      />
      <Button
        look="outline"
        label={t('admin.attends.no')}
        busy={mark.isPending}
        disabled={save.isPending}
        onPress={() => mark.mutate()}
      />
    </Panel>
  );
}

export default FirstAccount;
