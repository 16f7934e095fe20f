import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { groupDoubts, suggestedAnswers } from '../../utils/doubts.js';
import { Button, Panel } from '../global/index.js';
import DoubtGroup from './DoubtGroup.jsx';

/** All that an import asks. An answered doubt stays in its place, where it can be changed. */
function Doubts({ doubts, answers, onAnswer }) {
  const { t } = useWords();
  if (doubts.length === 0) return null;

  const answerOf = ({ key, choices, answer }) =>
    choices.find(({ value }) => value === answers[key])?.value ?? answer;
  const suggested = suggestedAnswers(doubts.filter(doubt => !answerOf(doubt)));
  const count = Object.keys(suggested).length;

  return (
    <Panel icon="help-circle-outline" title={t('imports.doubts')}>
      {groupDoubts(doubts).map(group => (
        <DoubtGroup
          key={group[0].code}
          doubts={group}
          answerOf={answerOf}
          onAnswer={onAnswer}
        />
      ))}
      {count > 1 && (
        <View className="p-4">
          <Button
            look="outline"
            icon="checkmark-done-outline"
            label={t('imports.acceptSuggested', { count })}
            onPress={() => onAnswer(suggested)}
          />
        </View>
      )}
    </Panel>
  );
}

export default Doubts;
