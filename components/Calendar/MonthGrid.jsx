import { View } from 'react-native';
import { isWithin, monthOf } from '../../common/periods.js';
import { useToday } from '../../hooks/clubTime.js';
import { eventsOn, markersOf, weeksOf } from '../../utils/calendar.js';
import DayCell from './DayCell.jsx';
import Legend from './Legend.jsx';
import MonthTitle from './MonthTitle.jsx';
import Weekdays from './Weekdays.jsx';

function MonthGrid({ selected, events, onSelect }) {
  const today = useToday();
  const month = monthOf(selected);
  const weeks = weeksOf(month);

  return (
    <View className="overflow-hidden rounded-card bg-white">
      <MonthTitle
        month={month}
        onTurn={other => onSelect(isWithin(other, today) ? today : other.from)}
      />
      <View className="px-1">
        <Weekdays week={weeks[0]} />
        {weeks.map(week => (
          <View key={week[0]} className="flex-row">
            {week.map(date => (
              <View key={date} className="flex-1">
                {isWithin(month, date) && (
                  <DayCell
                    date={date}
                    markers={markersOf(eventsOn(events, date))}
                    isToday={date === today}
                    selected={date === selected}
                    onPress={() => onSelect(date)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <Legend />
    </View>
  );
}

export default MonthGrid;
