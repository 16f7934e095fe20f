import { useTakesReplies } from '../../hooks/clubTime.js';
import { useWords } from '../../hooks/words.js';
import HeroLine from './HeroLine.jsx';

function Deadline({ event }) {
  const { t, format } = useWords();
  const open = useTakesReplies(event);
  return (
    <HeroLine icon={open ? 'time-outline' : 'lock-closed-outline'}>
      {t(open ? 'events.replyBy' : 'events.repliesClosed', {
        time: format.dayTime(event.deadlineAt),
      })}
    </HeroLine>
  );
}

export default Deadline;
