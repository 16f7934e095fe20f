import {
  Banner,
  Empty,
  ListScreen,
  MemberRow,
} from '../components/global/index.js';
import { useToldApart } from '../hooks/namesakes.js';
import { useYetToRead } from '../hooks/notices.js';
import { useWords } from '../hooks/words.js';

function NoticeUnread({ route }) {
  const { t } = useWords();
  const members = useYetToRead(route.params.id);
  return (
    <ListScreen
      wide
      cellWidth={240}
      query={members}
      items={useToldApart(members.data)}
      keyOf={member => member.memberId}
      header={
        members.data?.length > 0 && <Banner text={t('notices.yetToReadHint')} />
      }
      empty={
        <Empty icon="checkmark-done-outline" title={t('notices.allRead')} />
      }
      renderItem={({ memberId, name, kana }) => (
        <MemberRow id={memberId} name={name} subtitle={kana} />
      )}
    />
  );
}

export default NoticeUnread;
