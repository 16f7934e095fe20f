import { Button, Empty, ListScreen } from '../components/global/index.js';
import { NoticeRow } from '../components/Notices/index.js';
import { useCan } from '../hooks/account.js';
import { useNotices } from '../hooks/notices.js';
import { useWords } from '../hooks/words.js';

function Notices({ navigation }) {
  const { t } = useWords();
  const canManage = useCan('notices.manage');
  return (
    <ListScreen
      query={useNotices()}
      header={
        canManage && (
          <Button
            icon="add"
            label={t('notices.new')}
            onPress={() => navigation.navigate('NewNotice')}
          />
        )
      }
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
