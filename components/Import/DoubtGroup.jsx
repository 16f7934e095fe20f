import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { answersForAll } from '../../utils/doubts.js';
import { Button, FirstFew, Text } from '../global/index.js';
import Doubt from './Doubt.jsx';

const SHOWN_AT_FIRST = 10;
const WORTH_ONE_GO = 4;

/** Doubts that ask the same question. Whatever is still open can be answered in one go. */
function DoubtGroup({ doubts, answerOf, onAnswer }) {
  const { t } = useWords();
  const open = doubts.filter(doubt => !answerOf(doubt));
  const ways =
    doubts.length >= WORTH_ONE_GO && open.length > 1 ? answersForAll(open) : [];

  return (
    <>
      <FirstFew items={doubts} few={SHOWN_AT_FIRST}>
        {doubt => (
          <Doubt
            key={doubt.key}
            doubt={doubt}
            answer={answerOf(doubt)}
            onAnswer={onAnswer}
          />
        )}
      </FirstFew>
      {ways.length > 0 && (
        <View className="gap-2 border-b border-page bg-waitingSoft p-4">
          <Text bold>{t('imports.answerAlike', { count: open.length })}</Text>
          <View className="flex-row flex-wrap gap-2">
            {ways.map(({ code, answers }) => (
              <Button
                key={code}
                small
                look="outline"
                label={t(code)}
                onPress={() => onAnswer(answers)}
                className="max-w-full"
              />
            ))}
          </View>
        </View>
      )}
    </>
  );
}

export default DoubtGroup;
