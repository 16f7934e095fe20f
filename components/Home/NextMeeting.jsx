import { useReply } from '../../hooks/replies.js';
import { useWords } from '../../hooks/words.js';
import { Hero, ReplyButtons, ReplyPill } from '../global/index.js';
import MeetingHero from './MeetingHero.jsx';

/** Of a meeting that `isOnDesk` above, only the reader's own answer is left to show. */
function NextMeeting({ event, isOnDesk }) {
  const { t } = useWords();
  const pill = <ReplyPill event={event} />;
  const buttons = <ReplyButtons event={event} reply={useReply(event)} />;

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

export default NextMeeting;
