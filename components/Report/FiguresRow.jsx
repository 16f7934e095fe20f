import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Row } from '../global/index.js';
import Figure from './Figure.jsx';
import RunOnFigures from './RunOnFigures.jsx';

/**
 * A line of the report: `figures` by their column's name, and then the rate. They
 * stand in columns on a wide window, and run on as a sentence on a phone.
 */
function FiguresRow({ title, subtitle, figures, rateColumn, rate, onPress }) {
  const { t, format } = useWords();
  const entries = Object.entries(figures);
  const labelled = ([column, value]) => ({
    label: t(`attendance.report.columns.${column}`),
    value,
  });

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
      <RunOnFigures figures={entries.map(labelled)} className="md:hidden" />
    </Row>
  );
}

export default FiguresRow;
