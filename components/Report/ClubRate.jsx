import { describePeriod } from '../../common/periods.js';
import { markTotals } from '../../common/reports/attendance.js';
import { useWords } from '../../hooks/words.js';
import { printPaths } from '../../api/prints.js';
import { reportPath } from '../../api/reports.js';
import { ExportButtons, Hero, HeroLine } from '../global/index.js';

/** The club's rate, and the report's downloads. */
function ClubRate({ report }) {
  const words = useWords();
  const { t, format } = words;
  const totals = Object.entries(markTotals(report))
    .filter(([, { value }]) => value > 0)
    .map(
      ([mark, { text }]) => `${t(`attendance.report.columns.${mark}`)} ${text}`,
    );

  return (
    <>
      <Hero
        eyebrow={t('attendance.report.columns.clubRate')}
        title={format.rate(report.clubRate)}
      >
        <HeroLine icon="calendar-outline">
          {describePeriod(words, report)}
        </HeroLine>
        {report.counted > 0 && (
          <HeroLine icon="people-outline">
            {t('attendance.report.clubSum', report)}
          </HeroLine>
        )}
        {report.clubRate !== null && (
          <HeroLine icon="swap-horizontal-outline">
            {t('attendance.report.beforeMakeups', {
              rate: format.rate(report.clubRateOnTheDay),
            })}
          </HeroLine>
        )}
        {totals.length > 0 && (
          <HeroLine icon="checkbox-outline">
            {[t('attendance.report.allRecords'), ...totals].join('\n')}
          </HeroLine>
        )}
      </Hero>
      <ExportButtons
        path={reportPath(report)}
        printPath={printPaths.report(report)}
        name={t('attendance.report.fileName', {
          from: report.from,
          to: report.to,
        })}
        label={t('attendance.report.export')}
      />
    </>
  );
}

export default ClubRate;
