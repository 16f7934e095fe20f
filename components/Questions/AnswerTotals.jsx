import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Panel, Text } from '../global/index.js';
import TotalLine from './TotalLine.jsx';

/** What the answers of these `people` add up to. */
function AnswerTotals({ questions, people }) {
  const { t } = useWords();
  if (questions.length === 0) return null;
  const count = people.filter(({ detailsMissing }) => detailsMissing).length;

  return (
    <Panel padded icon="help-circle-outline" title={t('questions.answers')}>
      {questions.map(({ id, kind, label, choices, total }) => (
        <View key={id} role="group" aria-label={label} className="gap-1">
          <Text bold>{label}</Text>
          {kind === 'number' && (
            <TotalLine label={t('questions.total')} count={total} />
          )}
          {choices.map(choice => (
            <TotalLine
              key={choice.id}
              label={choice.label}
              count={choice.count}
              limit={choice.limit}
            />
          ))}
        </View>
      ))}
      {count > 0 && (
        <Text bold color="waitingDeep">
          {t('questions.missingCount', { count })}
        </Text>
      )}
    </Panel>
  );
}

export default AnswerTotals;
