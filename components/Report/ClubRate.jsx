import { useNavigation } from '@react-navigation/native';
import { describePeriod, isWithin } from '../../common/periods.js';
import { dateOf } from '../../common/time.js';
import { useTodo } from '../../hooks/attendance.js';
import { useWords } from '../../hooks/words.js';
import { reportPath } from '../../services/attendance.js';
import {
  Banner,
  Button,
  ExportButtons,
  Hero,
  HeroLine,
} from '../global/index.js';

/** The club's rate, with a warning while a meeting of its period is not in it. */
function ClubRate({ report }) {
  const words = useWords();
  const { t, format } = words;
  const navigation = useNavigation();
  const unclosed = (useTodo().data?.meetingsToClose ?? []).filter(meeting =>
    isWithin(report, dateOf(meeting.startsAt)),
  );

  return (
    <>
      <Hero
        eyebrow={t('attendance.report.clubRate')}
        title={format.rate(report.clubRate)}
      >
        <HeroLine icon="calendar-outline">
          {describePeriod(words, report)}
        </HeroLine>
        {report.clubRate !== null && (
          <HeroLine icon="swap-horizontal-outline">
            {t('attendance.report.beforeMakeups', {
              rate: format.rate(report.clubRateOnTheDay),
            })}
          </HeroLine>
        )}
      </Hero>
      {unclosed.length > 0 && (
        <Banner
          text={t('attendance.report.unclosed', { count: unclosed.length })}
        >
          <Button
            look="outline"
            label={t('events.takeAttendance')}
            onPress={() => navigation.navigate('Sheet', { id: unclosed[0].id })}
          />
        </Banner>
      )}
      <ExportButtons
        path={reportPath(report)}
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
