import { useState } from 'react';
import { View } from 'react-native';
import { fiscalYearOf } from '../../common/time.js';
import { useClub } from '../../hooks/account.js';
import { useOwnHistory } from '../../hooks/attendance.js';
import { useToday } from '../../hooks/clubTime.js';
import { useWords } from '../../hooks/words.js';
import { Loaded, Panel, Text, YearStepper } from '../global/index.js';
import Counts from './Counts.jsx';
import MeetingResults from './MeetingResults.jsx';
import MonthChart from './MonthChart.jsx';

/** The member's own rate, months and meetings, one fiscal year at a time. */
function OwnAttendance() {
  const { t, format } = useWords();
  const today = useToday();
  const [dayInYear, setDayInYear] = useState(today);
  const year = fiscalYearOf(dayInYear, useClub().fiscalYearStartMonth);
  const query = useOwnHistory(year);

  return (
    <Panel icon="bar-chart-outline" title={t('attendance.yours')}>
      <YearStepper
        year={year}
        hasEarlier={query.data?.hasEarlier}
        hasLater={year.to < today}
        onStep={setDayInYear}
      />
      <Loaded query={query}>
        {history => (
          <>
            <View className="gap-3 border-b border-page p-4">
              <View>
                <Text size="figure" bold>
                  {format.rate(history.rate)}
                </Text>
                <Counts counts={history} />
              </View>
              {history.months.length > 0 && (
                <MonthChart months={history.months} />
              )}
            </View>
            <MeetingResults key={year.from} meetings={history.meetings} />
          </>
        )}
      </Loaded>
    </Panel>
  );
}

export default OwnAttendance;
