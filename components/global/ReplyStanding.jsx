import { useWords } from '../../hooks/words.js';
import { isAssumed } from '../../utils/replies.js';
import HeroLine from './HeroLine.jsx';

/** What the club has down for a member, where it is not simply what they tapped. */
function ReplyStanding({ event }) {
  const { t, format } = useWords();
  const { late, answer, answeredAt } = event.myResponse ?? {};
  if (late) {
    return (
      <HeroLine icon="call-outline">
        {t(`events.notedLate.${answer}`, { time: format.dayTime(answeredAt) })}
      </HeroLine>
    );
  }
  return (
    isAssumed(event) && (
      <HeroLine icon="information-circle-outline">
        {t('events.expected')}
      </HeroLine>
    )
  );
}

export default ReplyStanding;
