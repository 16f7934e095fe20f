import { monthOf } from '../common/periods.js';
import { isDate } from '../common/schemas/fields.js';
import { DayList, MonthGrid } from '../components/Calendar/index.js';
import { Button, Column, Columns, Screen } from '../components/global/index.js';
import { useCan } from '../hooks/account.js';
import { useMonthEvents } from '../hooks/calendar.js';
import { useToday } from '../hooks/clubTime.js';
import { useWords } from '../hooks/words.js';
import { isMissing } from '../utils/failures.js';

function Calendar({ route, navigation }) {
  const { t } = useWords();
  const canManage = useCan('events.manage');
  const today = useToday();
  const date = isDate(route.params?.date) ? route.params.date : today;
  const events = useMonthEvents(monthOf(date));
  const select = day => navigation.setParams({ date: day });

  return (
    <Screen wide query={events}>
      <Columns>
        <Column share="most">
          <MonthGrid selected={date} query={events} onSelect={select} />
        </Column>
        <Column>
          {!isMissing(events) && (
            <DayList date={date} query={events} onSelect={select} />
          )}
          {canManage && (
            <Button
              icon="add"
              label={t('calendar.newEvent')}
              onPress={() => navigation.navigate('NewEvent', { date })}
            />
          )}
          {date !== today && (
            <Button
              look="outline"
              icon="today-outline"
              label={t('calendar.backToToday')}
              onPress={() => select(undefined)}
            />
          )}
        </Column>
      </Columns>
    </Screen>
  );
}

export default Calendar;
