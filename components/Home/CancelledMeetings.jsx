import { useWords } from '../../hooks/words.js';
import { Banner } from '../global/index.js';

function CancelledMeetings({ events = [] }) {
  const { t, format } = useWords();
  if (events.length === 0) return null;
  const days = events
    .map(({ startsAt }) => format.day(startsAt))
    .join(t('forms.separator'));
  return (
    <Banner
      icon="ban"
      text={t('home.cancelled', { count: events.length, days })}
    />
  );
}

export default CancelledMeetings;
