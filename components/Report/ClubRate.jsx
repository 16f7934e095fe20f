import { View } from 'react-native';
import { describePeriod } from '../../common/periods.js';
import { useWords } from '../../hooks/words.js';
import { reportPath } from '../../api/attendance.js';
import { ExportButtons, Hero, HeroLine } from '../global/index.js';

/** The club's rate, with the report's downloads beside it on a wide window. */
function ClubRate({ report }) {
  const words = useWords();
  const { t, format } = words;

  return (
    <View className="gap-3 md:flex-row">
      <View className="md:flex-1">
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
        </Hero>
      </View>
      <View className="justify-center rounded-card bg-white md:flex-1">
        <ExportButtons
          path={reportPath(report)}
          name={t('attendance.report.fileName', {
            from: report.from,
            to: report.to,
          })}
          label={t('attendance.report.export')}
        />
      </View>
    </View>
  );
}

export default ClubRate;
