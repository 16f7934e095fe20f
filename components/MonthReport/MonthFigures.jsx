import { printPaths } from '../../api/prints.js';
import { monthReportPath } from '../../api/reports.js';
import { toComeNote } from '../../common/reports/month.js';
import { useDescribedMonth } from '../../hooks/reports.js';
import { useWords } from '../../hooks/words.js';
import { UnseenMeetings } from '../Attendance/index.js';
import {
  Banner,
  Column,
  Columns,
  ExportButtons,
  Text,
} from '../global/index.js';
import { Unclosed } from '../Report/index.js';
import MonthHero from './MonthHero.jsx';
import Section from './Section.jsx';
import Undated from './Undated.jsx';

function MonthFigures({ report }) {
  const words = useWords();
  const { t } = words;
  const description = useDescribedMonth(report);
  const toCome = toComeNote(words, report);
  // The banner names those, and leads to them.
  const [summary, ...tables] = description.sections.filter(
    ({ key }) => key !== 'unclosed',
  );

  return (
    <>
      <Unclosed report={report} />
      <UnseenMeetings count={report.meetingsUnseen} />
      {toCome && <Banner text={toCome} />}
      <Undated people={report.undatedLeavers} />
      <Columns>
        <Column>
          <MonthHero report={report} description={description} />
          <Section section={summary}>
            <Text size="caption" color="muted" className="px-4 py-3">
              {t('attendance.monthReport.explained')}
            </Text>
          </Section>
        </Column>
        <Column>
          <ExportButtons
            path={monthReportPath(report.month)}
            printPath={printPaths.month(report.month)}
            name={description.fileName}
            label={t('attendance.report.export')}
          />
          {tables.map(section => (
            <Section key={section.key} section={section} />
          ))}
        </Column>
      </Columns>
    </>
  );
}

export default MonthFigures;
