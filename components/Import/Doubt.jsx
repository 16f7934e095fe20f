import { View } from 'react-native';
import {
  describeChoice,
  describeProblem,
} from '../../common/importProblems.js';
import { useWords } from '../../hooks/words.js';
import { Choices, Text } from '../global/index.js';

function Doubt({ doubt, answer, onAnswer }) {
  const words = useWords();
  const { t } = words;
  const { key, line, detail, choices, suggested } = doubt;
  const question = describeProblem(words, doubt);

  function optionOf(choice) {
    const label = describeChoice(words, choice);
    return {
      value: choice.value,
      label:
        choice.value === suggested ? t('imports.suggested', { label }) : label,
    };
  }

  return (
    <View className="gap-2 border-b border-page p-4">
      <View>
        <Text bold>{question}</Text>
        <Text color="muted">
          {t(detail ? 'imports.lineSays' : 'imports.line', { line, detail })}
        </Text>
      </View>
      <Choices
        label={question}
        options={choices.map(optionOf)}
        value={answer}
        onChange={value => onAnswer({ [key]: value })}
      />
    </View>
  );
}

export default Doubt;
