import { useNavigation } from '@react-navigation/native';
import { useReply } from '../../hooks/replies.js';
import { useWords } from '../../hooks/words.js';
import { Hero, ReplyButtons, ReplyPill, Text } from '../global/index.js';
import { DetailsMissing } from '../Questions/index.js';
import MeetingHero from './MeetingHero.jsx';
import NoMeeting from './NoMeeting.jsx';

/** Of a meeting that `isOnDesk` above, only the reader's own answer is left to show. */
function MeetingToAnswer({ event, isOnDesk }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const reply = useReply(event);
  const pill = <ReplyPill event={event} />;
  const buttons = (
    <>
      {event.agendaOpening && (
        <Text color="white" numberOfLines={2}>
          {event.agendaOpening.replace(/\s*\n\s*/g, ' / ')}
        </Text>
      )}
      <ReplyButtons event={event} reply={reply} />
      <DetailsMissing
        event={event}
        onAnswer={() => navigation.navigate('EventDetail', { id: event.id })}
      />
    </>
  );

  if (isOnDesk) {
    return (
      event.inAudience && (
        <Hero eyebrow={t('desk.ownAnswer')} badge={pill}>
          {buttons}
        </Hero>
      )
    );
  }
  return (
    <MeetingHero event={event} eyebrow={t('home.nextMeeting')} badge={pill}>
      {buttons}
    </MeetingHero>
  );
}

function NextMeeting({
  home: { nextMeeting, deskMeetingId, cancelledMeetings },
}) {
  return nextMeeting ? (
    <MeetingToAnswer
      event={nextMeeting}
      isOnDesk={nextMeeting.id === deskMeetingId}
    />
  ) : (
    <NoMeeting afterCancelling={cancelledMeetings.length > 0} />
  );
}

export default NextMeeting;
