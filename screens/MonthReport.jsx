import { monthOf } from '../common/periods.js';
import { isDate } from '../common/schemas/fields.js';
import { MonthTitle } from '../components/Calendar/index.js';
import { Loaded, Panel, Screen } from '../components/global/index.js';
import { MonthFigures } from '../components/MonthReport/index.js';
import { useUsualPeriods } from '../hooks/attendance.js';
import { useMonthReport } from '../hooks/reports.js';

const nameOf = ({ from }) => from.slice(0, 7);

function MonthReport({ route, navigation }) {
  const { lastMonth } = useUsualPeriods();
  const asked = `${route.params?.month}-01`;
  const month = isDate(asked) ? monthOf(asked) : lastMonth;
  const query = useMonthReport(nameOf(month));

  return (
    <Screen wide query={query}>
      <Panel>
        <MonthTitle
          month={month}
          onTurn={next => navigation.setParams({ month: nameOf(next) })}
        />
      </Panel>
      <Loaded query={query}>
        {report => <MonthFigures report={report} />}
      </Loaded>
    </Screen>
  );
}

export default MonthReport;
