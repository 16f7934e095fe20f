import { View } from 'react-native';
import { answers } from '../../common/answers.js';
import { useTakesReplies } from '../../hooks/clubTime.js';
import { useSendingAnswer } from '../../hooks/replies.js';
import { useWords } from '../../hooks/words.js';
import Button from './Button.jsx';
import ClearedGuests from './ClearedGuests.jsx';
import ReplyStanding from './ReplyStanding.jsx';

const icons = { attend: 'checkmark-circle', absent: 'close-circle' };

/** Attend and Absent, for a hero card. `reply` is their mutation. */
function ReplyButtons({
  event,
  reply,
  onAnswer = answer => reply.mutate({ answer }),
}) {
  const { t } = useWords();
  const open = useTakesReplies(event);
  const sending = useSendingAnswer(event);
  const chosen = sending || event.myResponse?.answer;

  return (
    <>
      {event.inAudience && (
        <View className="mt-1 flex-row flex-wrap gap-2.5">
          {answers.map(answer => {
            const passedOver = chosen && chosen !== answer;
            return (
              <Button
                key={answer}
                label={t(`events.answer.${answer}`)}
                icon={passedOver ? 'ellipse-outline' : icons[answer]}
                look={passedOver ? 'onDark' : answer}
                aria-pressed={chosen === answer}
                accessibilityState={{ selected: chosen === answer }}
                busy={sending === answer}
                disabled={!open}
                onPress={() => onAnswer(answer)}
                className="shrink grow basis-half"
              />
            );
          })}
        </View>
      )}
      <ReplyStanding event={event} />
      {open && <ClearedGuests event={event} reply={reply} />}
    </>
  );
}

export default ReplyButtons;
