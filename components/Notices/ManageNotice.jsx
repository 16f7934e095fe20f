import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/words.js';
import { Button, Panel, Row } from '../global/index.js';
import WithdrawNotice from './WithdrawNotice.jsx';

/** What those who manage a notice know of it, and can do to it. */
function ManageNotice({ notice }) {
  const { id, readership } = notice;
  const { members, unread } = readership;
  const { t } = useWords();
  const navigation = useNavigation();

  return (
    <>
      <Panel icon="eye-outline" title={t('notices.readership')}>
        <Row
          title={t('notices.readBy', { read: members - unread, members })}
          subtitle={
            members > 0
              ? t(unread > 0 ? 'notices.seeUnread' : 'notices.allRead')
              : t('notices.reaches', { count: 0 })
          }
          onPress={
            unread > 0
              ? () => navigation.navigate('NoticeUnread', { id })
              : undefined
          }
        />
      </Panel>
      <Button
        look="outline"
        label={t('notices.correct')}
        onPress={() => navigation.navigate('CorrectNotice', { id })}
      />
      <WithdrawNotice notice={notice} />
    </>
  );
}

export default ManageNotice;
