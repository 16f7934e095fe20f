import { Button, Empty, ListScreen } from '../components/global/index.js';
import { NoticeRow } from '../components/Notices/index.js';
import { useIsSecretariat } from '../hooks/account.js';
import { useNotices } from '../hooks/notices.js';
import { useWords } from '../hooks/words.js';

function Notices({ navigation }) {
  const { t } = useWords();
  const isSecretariat = useIsSecretariat();
  return (
    <ListScreen
      query={useNotices()}
      header={
        isSecretariat && (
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
