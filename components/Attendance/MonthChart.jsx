import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Text } from '../global/index.js';
import RateBar from './RateBar.jsx';

/** Bars lie on their side, so that every figure can be written out at any text size. */
function MonthChart({ months }) {
  const { format } = useWords();
  return (
    <View role="list" className="gap-2">
      {months.map(({ month, rate }) => (
        <View
          key={month}
          role="listitem"
          accessible
          className="flex-row flex-wrap items-center gap-x-2"
        >
          <Text className="basis-[2.75rem]">
            {format.shortMonth(`${month}-01`)}
          </Text>
          <Text bold className="basis-[4rem] text-right">
            {format.rate(rate)}
          </Text>
          <RateBar rate={rate} />
        </View>
      ))}
    </View>
  );
}

export default MonthChart;
