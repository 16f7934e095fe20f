import { View } from 'react-native';
import { useMe } from '../../hooks/account.js';
import { useSaveMember } from '../../hooks/members.js';
import { useMarkNeverMember } from '../../hooks/membership.js';
import { useWords } from '../../hooks/words.js';
import { Button, Row, Stamp } from '../global/index.js';

/** Asks whether the account that the club was made with is a member's, or a clerk's. */
function FirstAccount({ number, person: { memberId: id, name } }) {
  const { t } = useWords();
  const isMe = useMe().id === id;
  const save = useSaveMember(id);
  const mark = useMarkNeverMember({ id, name });

  return (
    <Row
      leading={<Stamp figure={number} />}
      title={t(isMe ? 'admin.attends.you' : 'admin.attends.other', { name })}
      subtitle={t('admin.attends.hint')}
    >
      <View className="gap-2 pt-2">
        <Button
          look="outline"
          label={t('admin.attends.yes')}
          busy={save.isPending}
          disabled={mark.isPending}
          onPress={() =>
            save.mutate({ kind: 'member', was: { kind: 'member' } })
          }
        />
        <Button
          look="outline"
          label={t('admin.attends.no')}
          busy={mark.isPending}
          disabled={save.isPending}
          onPress={() => mark.mutate()}
        />
      </View>
    </Row>
  );
}

export default FirstAccount;
