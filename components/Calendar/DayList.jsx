import { useWords } from '../../hooks/words.js';
import { eventsOn } from '../../utils/calendar.js';
import { Loaded, Panel } from '../global/index.js';
import EventRow from './EventRow.jsx';
import FreeDay from './FreeDay.jsx';

function DayList({ date, query, onSelect }) {
  const { format } = useWords();
  return (
    <Panel icon="calendar-clear-outline" title={format.fullDay(date)}>
      <Loaded query={query}>
        {events => {
          const planned = eventsOn(events, date);
          return planned.length > 0 ? (
            planned.map(event => <EventRow key={event.id} event={event} />)
          ) : (
            <FreeDay date={date} events={events} onSelect={onSelect} />
          );
        }}
      </Loaded>
    </Panel>
  );
}

export default DayList;
