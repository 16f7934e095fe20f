import { useWords } from '../../hooks/words.js';
import { isImported } from '../../utils/bookPreview.js';
import { FirstFew, Panel, Pill, Row, Text } from '../global/index.js';

/** Each of the book's dates. Those that are left out come first, except for days still ahead. */
function Dates({ dates }) {
  const { t, format } = useWords();
  if (dates.length === 0) return null;
  const isExpected = day => isImported(day) || day.outcome === 'ahead';

  return (
    <Panel
      icon="calendar-outline"
      title={t('book.dates', { number: dates.length })}
    >
      <FirstFew
        items={[...dates].sort((a, b) => isExpected(a) - isExpected(b))}
      >
        {({ date, nth, meeting, ...day }) => (
          <Row
            key={date + nth}
            title={format.fullDay(date)}
            subtitle={meeting && format.eventName(meeting)}
            badge={
              <Pill
                tone={isImported(day) ? 'good' : 'neutral'}
                label={t(`book.outcomes.${day.outcome}`)}
              />
            }
          >
            {isImported(day) && (
              <Text color="muted">{t('book.totals', day)}</Text>
            )}
            {meeting?.countsForAttendance === false && (
              <Text color="waitingDeep">{t('book.uncounted')}</Text>
            )}
          </Row>
        )}
      </FirstFew>
    </Panel>
  );
}

export default Dates;
