import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { RateBar } from '../Attendance/index.js';
import { Panel, Tappable, Text } from '../global/index.js';

/** Each bar has its figure written over it, and opens its month's report. */
function RateChart({ months }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const heading = t('attendance.report.byMonth');
  const names = months.map(({ month }) => format.shortMonth(`${month}-01`));
  const needsYears = new Set(names).size < names.length;

  return (
    <Panel
      icon="bar-chart-outline"
      title={t('attendance.report.inPercent', { heading })}
    >
      <View role="list" className="flex-row flex-wrap p-1.5">
        {months.map(({ month, clubRate }, i) => (
          <View
            key={month}
            role="listitem"
            className="min-w-[16.6%] basis-[3rem] md:min-w-[8.3%]"
          >
            <Tappable
              role="button"
              aria-label={`${format.rate(clubRate)} ${format.month(`${month}-01`)}`}
              onPress={() => navigation.navigate('MonthReport', { month })}
              className="items-center gap-1 rounded-control py-2 active:opacity-60"
            >
              <Text size="caption" bold>
                {format.rate(clubRate).replace('%', '')}
              </Text>
              <RateBar shape="column" rate={clubRate} />
              <Text size="caption" color="muted" className="text-center">
                {needsYears ? `${names[i]}\n${month.slice(0, 4)}` : names[i]}
              </Text>
            </Tappable>
          </View>
        ))}
      </View>
    </Panel>
  );
}

export default RateChart;
