import { useNavigation } from '@react-navigation/native';
import { useFixPoll } from '../../hooks/polls.js';
import { useWords } from '../../hooks/words.js';
import { ConfirmButton } from '../global/index.js';

/** Ends the poll on this date, and opens the event that it makes. */
function FixDate({ poll, candidate }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const fix = useFixPoll(poll.id, ({ eventId }) =>
    navigation.navigate('EditEvent', { id: eventId }),
  );
  const time = format.dayTime(candidate.startsAt);

  return (
    <ConfirmButton
      look="outline"
      actionLook="solid"
      label={t('polls.fix')}
      question={t('polls.fixQuestion', { time })}
      message={t('polls.fixMessage')}
      busy={fix.isPending}
      onConfirm={() => fix.mutate(candidate.id)}
      className="shrink grow basis-half"
    />
  );
}

export default FixDate;
