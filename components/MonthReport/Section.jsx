import { View } from 'react-native';
import { readRow, textOf } from '../../common/reports/description.js';
import { FirstFew, Panel, Row, Text } from '../global/index.js';
import { RunOnFigures } from '../Report/index.js';

const ROWS_AT_FIRST = 10;

const lineOf = ([label, value]) => (
  <View
    key={textOf(label)}
    accessible
    className="min-h-12 flex-row items-center gap-3 border-b border-page px-4 py-2"
  >
    <Text className="flex-1">{textOf(label)}</Text>
    <Text size="lead" bold>
      {textOf(value)}
    </Text>
  </View>
);

/** One section of a report's description. */
function Section({ section: { title, headings, rows }, children }) {
  const rowOf = (row, position) => {
    const { texts, figures } = readRow(headings, row);
    return (
      <Row
        key={position}
        title={texts[0]}
        subtitle={texts.slice(1).join(' · ')}
      >
        <RunOnFigures figures={figures} />
      </Row>
    );
  };
  return (
    <Panel title={title}>
      <FirstFew items={rows} few={ROWS_AT_FIRST}>
        {headings ? rowOf : lineOf}
      </FirstFew>
      {children}
    </Panel>
  );
}

export default Section;
