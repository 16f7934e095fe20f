import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/words.js';
import { DateStamp, FirstFew, Panel, Row, Stamp } from '../global/index.js';
import { WithheldRow } from '../Invitations/index.js';

/** Invitations to send, make-ups to review and meetings to close, if there are any. */
function Todo({ todo }) {
  const {
    pendingMakeups,
    oldestMakeupOn,
    meetingsToClose,
    withheldInvitations = [],
  } = todo;
  const { t, format } = useWords();
  const navigation = useNavigation();
  if (
    pendingMakeups + meetingsToClose.length + withheldInvitations.length ===
    0
  )
    return null;

  return (
    <Panel icon="flag-outline" title={t('attendance.todo.title')}>
      <FirstFew items={withheldInvitations} few={3}>
        {invitation => (
          <WithheldRow
            key={invitation.eventId ?? invitation.pollId}
            invitation={invitation}
          />
        )}
      </FirstFew>
      {pendingMakeups > 0 && (
        <Row
          leading={<Stamp icon="swap-horizontal-outline" />}
          title={t('attendance.todo.review', { count: pendingMakeups })}
          subtitle={t('attendance.todo.oldest', {
            day: format.day(oldestMakeupOn),
          })}
          onPress={() => navigation.navigate('MakeupApprovals')}
        />
      )}
      <FirstFew items={meetingsToClose} few={3}>
        {({ id, title, startsAt }) => (
          <Row
            key={id}
            leading={<DateStamp date={startsAt} />}
            title={t('attendance.todo.close', { title })}
            subtitle={format.dayTime(startsAt)}
            onPress={() => navigation.navigate('Sheet', { id })}
          />
        )}
      </FirstFew>
    </Panel>
  );
}

export default Todo;
