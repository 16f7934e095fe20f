import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/words.js';
import { FirstFew, Row, Stamp } from '../global/index.js';

function MonthReportsDue({ reports }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const say = (key, values) => t(`attendance.monthReport.${key}`, values);
  return (
    <FirstFew items={reports} few={2}>
      {({ month, meetingsUnclosed: count }) => (
        <Row
          key={month}
          leading={<Stamp icon="document-text-outline" />}
          title={say('todo', { month: format.month(`${month}-01`) })}
          subtitle={count > 0 ? say('waits', { count }) : say('ready')}
          onPress={() => navigation.navigate('MonthReport', { month })}
        />
      )}
    </FirstFew>
  );
}

export default MonthReportsDue;
