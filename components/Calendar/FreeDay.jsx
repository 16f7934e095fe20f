import { dateOf } from '../../common/time.js';
import { useWords } from '../../hooks/words.js';
import { Button, Empty } from '../global/index.js';

/** A day with nothing on, and the way to the month's next event. */
function FreeDay({ date, events, onSelect }) {
  const { t, format } = useWords();
  const next = events
    .map(({ startsAt }) => dateOf(startsAt))
    .find(day => day > date);

  return (
    <Empty title={t('calendar.nothing')}>
      {next && (
        <Button
          look="plain"
          icon="arrow-forward"
          label={t('calendar.next', { day: format.day(next) })}
          onPress={() => onSelect(next)}
        />
      )}
    </Empty>
  );
}

export default FreeDay;
