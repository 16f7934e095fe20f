import { View } from 'react-native';
import { isWithin, monthOf } from '../../common/periods.js';
import { toDay } from '../../common/time.js';
import { useToday } from '../../hooks/clubTime.js';
import { useRoom, useRoomy } from '../../hooks/layout.js';
import { weeksOf } from '../../utils/calendar.js';
import { isMissing } from '../../utils/failures.js';
import { Unloaded } from '../global/index.js';
import DayCell from './DayCell.jsx';
import Legend from './Legend.jsx';
import MonthTitle from './MonthTitle.jsx';
import Weekdays from './Weekdays.jsx';

// With less room the day's list is below the month, and should still be in view.
const ROOM_FOR_TALL_WEEKS = 950;

function Weeks({ selected, events, onSelect }) {
  const today = useToday();
  const roomy = useRoomy();
  const weekHeight = useRoom(room =>
    room < ROOM_FOR_TALL_WEEKS ? 'min-h-16' : 'min-h-24',
  );
  const month = monthOf(selected);
  const weeks = weeksOf(month);
  const rulesOf = i =>
    roomy ? `border-t ${i % 7 > 0 ? 'border-l' : ''} ${weekHeight}` : '';

  // One wrapping row, keyed by the day's number, so that turning the month only moves the cells.
  return (
    <View className={`border-page px-1 ${roomy ? 'mb-2 border-b' : ''}`}>
      <Weekdays week={weeks[0]} />
      <View className="flex-row flex-wrap">
        {weeks.flat().map((date, i) => (
          <View
            key={isWithin(month, date) ? toDay(date).getDate() : date}
            className={`w-[14.28%] border-page ${rulesOf(i)}`}
          >
            {isWithin(month, date) && (
              <DayCell
                date={date}
                events={events}
                roomy={roomy}
                isToday={date === today}
                selected={date === selected}
                onSelect={onSelect}
              />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

function MonthGrid({ selected, query, onSelect }) {
  const today = useToday();
  return (
    <View className="overflow-hidden rounded-card bg-white">
      <MonthTitle
        month={monthOf(selected)}
        onTurn={other => onSelect(isWithin(other, today) ? today : other.from)}
      />
      {isMissing(query) ? (
        <Unloaded query={query} />
      ) : (
        <>
          <Weeks
            selected={selected}
            events={query.data ?? []}
            onSelect={onSelect}
          />
          <Legend />
        </>
      )}
    </View>
  );
}

export default MonthGrid;
