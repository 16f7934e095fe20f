import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Row, Text } from '../global/index.js';
import Figure from './Figure.jsx';

/**
 * A line of the report: `figures` by their column's name, and then the rate. They
 * stand in columns on a wide window, and run on as a sentence on a phone.
 */
function FiguresRow({ title, subtitle, figures, rateColumn, rate, onPress }) {
  const { t, format } = useWords();
  const entries = Object.entries(figures);
  const worded = ([column, value]) =>
    `${t(`attendance.report.columns.${column}`)} ${value}`;

  return (
    <Row
      title={title}
      subtitle={subtitle}
      onPress={onPress}
      badge={
        <>
          <View className="hidden max-w-full flex-row flex-wrap md:flex">
            {entries.map(([column, value]) => (
              <Figure key={column} column={column} value={value} />
            ))}
          </View>
          <Figure bold column={rateColumn} value={format.rate(rate)} />
        </>
      }
    >
      <View className="flex-row flex-wrap gap-x-3 md:hidden">
        {entries.map(entry => (
          <Text key={entry[0]} color="muted">
            {worded(entry)}
          </Text>
        ))}
      </View>
    </Row>
  );
}

export default FiguresRow;
