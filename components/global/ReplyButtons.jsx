import { View } from 'react-native';
import { answers } from '../../common/schemas/responses.js';
import { useTakesReplies } from '../../hooks/events.js';
import { useWords } from '../../hooks/words.js';
import Button from './Button.jsx';
import ClearedGuests from './ClearedGuests.jsx';
import HeroLine from './HeroLine.jsx';

const icons = { attend: 'checkmark-circle', absent: 'close-circle' };

/** The deadline, with Attend and Absent, for a hero card. `reply` is their mutation. */
function ReplyButtons({
  event,
  reply,
  onAnswer = answer => reply.mutate({ answer }),
}) {
  const { t, format } = useWords();
  const open = useTakesReplies(event);
  const sending = reply.isPending && reply.variables.answer;
  const chosen = sending || event.myResponse?.answer;

  return (
    <>
      <HeroLine icon={open ? 'time-outline' : 'lock-closed-outline'}>
        {t(open ? 'events.replyBy' : 'events.repliesClosed', {
          time: format.dayTime(event.deadlineAt),
        })}
      </HeroLine>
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
      {open && <ClearedGuests event={event} reply={reply} />}
    </>
  );
}

export default ReplyButtons;
