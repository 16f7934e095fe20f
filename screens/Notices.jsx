import { Button, Empty, ListScreen } from '../components/global/index.js';
import { NoticeRow } from '../components/Notices/index.js';
import { useCan } from '../hooks/account.js';
import { useWide } from '../hooks/layout.js';
import { useNotices } from '../hooks/notices.js';
import { useWords } from '../hooks/words.js';

function Notices({ navigation }) {
  const { t } = useWords();
  const canManage = useCan('notices.manage');
  const wide = useWide();
  const write = canManage && (
    <Button
      icon="add"
      label={t('notices.new')}
      onPress={() => navigation.navigate('NewNotice')}
    />
  );

  return (
    <ListScreen
      wide
      query={useNotices()}
      actions={wide && write}
      header={!wide && write}
      empty={
        <Empty
          icon="megaphone-outline"
          title={t('notices.none')}
          hint={t('notices.noneHint')}
        />
      }
      renderItem={notice => <NoticeRow notice={notice} />}
    />
  );
}

export default Notices;
