import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/words.js';
import { Panel, Row, Stamp } from '../global/index.js';
import ComingEvents from './ComingEvents.jsx';

function Reports({ events }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Panel icon="bar-chart-outline" title={t('duties.figures')}>
      <Row
        leading={<Stamp icon="grid-outline" />}
        title={t('attendance.book.title')}
        subtitle={t('attendance.book.about')}
        onPress={() => navigation.navigate('AttendanceBook')}
      />
      <Row
        leading={<Stamp icon="bar-chart-outline" />}
        title={t('attendance.report.title')}
        subtitle={t('duties.reportHint')}
        onPress={() => navigation.navigate('Report')}
      />
      <Row
        leading={<Stamp icon="document-text-outline" />}
        title={t('attendance.monthReport.title')}
        subtitle={t('attendance.monthReport.hint')}
        onPress={() => navigation.navigate('MonthReport')}
      />
      <ComingEvents events={events} />
    </Panel>
  );
}

export default Reports;
