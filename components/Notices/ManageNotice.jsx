import { useNavigation } from '@react-navigation/native';
import { useWithdrawNotice } from '../../hooks/notices.js';
import { useWords } from '../../hooks/words.js';
import { Button, ConfirmButton, Panel, Row } from '../global/index.js';

/** What the secretariat knows of a notice, and can do to it. */
function ManageNotice({ notice: { id, readership } }) {
  const { members, unread } = readership;
  const { t } = useWords();
  const navigation = useNavigation();
  const withdraw = useWithdrawNotice();

  return (
    <>
      <Panel icon="eye-outline" title={t('notices.readership')}>
        <Row
          title={t('notices.readBy', { read: members - unread, members })}
          subtitle={t(unread > 0 ? 'notices.seeUnread' : 'notices.allRead')}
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
      <ConfirmButton
        label={t('notices.withdraw')}
        question={t('notices.withdrawQuestion')}
        message={t('notices.withdrawMessage')}
        busy={withdraw.isPending}
        onConfirm={() =>
          withdraw.mutate(id, { onSuccess: () => navigation.goBack() })
        }
      />
    </>
  );
}

export default ManageNotice;
