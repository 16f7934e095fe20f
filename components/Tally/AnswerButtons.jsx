import { View } from 'react-native';
import { answers } from '../../common/answers.js';
import { useEnterReply } from '../../hooks/tally.js';
import { useWords } from '../../hooks/words.js';
import { Button } from '../global/index.js';

/** One tap saves someone else's answer. */
function AnswerButtons({ eventId, entry }) {
  const { t } = useWords();
  const save = useEnterReply(eventId, entry);
  const sending = save.isPending && save.variables.answer;
  const chosen = sending || entry.answer;

  return (
    <View className="max-w-full flex-row flex-wrap gap-1.5">
      {answers.map(answer => {
        const label = t(`events.answer.${answer}`);
        return (
          <Button
            key={answer}
            small
            label={label}
            look={chosen === answer ? answer : 'outline'}
            aria-label={t('tally.answerFor', { name: entry.name, label })}
            aria-pressed={chosen === answer}
            accessibilityState={{ selected: chosen === answer }}
            // Not `busy`, whose spinner would push the other button aside.
            disabled={sending === answer}
            onPress={() => save.mutate({ answer })}
            className="min-w-20"
          />
        );
      })}
    </View>
  );
}

export default AnswerButtons;
