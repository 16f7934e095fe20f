import { describeMonths } from '../../common/periods.js';
import { useWords } from '../../hooks/words.js';
import { FirstFew, Panel, Row, Text } from '../global/index.js';

function Rates({ years }) {
  const words = useWords();
  const { t, format } = words;
  if (years.length === 0) return null;
  return (
    <Panel icon="stats-chart-outline" title={t('book.rates')}>
      <FirstFew items={[...years].reverse()}>
        {({ before, after, ...year }) => (
          <Row
            key={year.from}
            title={describeMonths(words, year)}
            subtitle={
              before !== null &&
              t('book.rateNow', { rate: format.rate(before) })
            }
            badge={
              <Text size="lead" bold>
                {format.rate(after)}
              </Text>
            }
          />
        )}
      </FirstFew>
    </Panel>
  );
}

export default Rates;
