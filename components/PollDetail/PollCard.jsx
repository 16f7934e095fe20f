import { useNavigation } from '@react-navigation/native';
import { usePollStatus } from '../../hooks/polls.js';
import { useWords } from '../../hooks/words.js';
import { describeTiming } from '../../common/polls.js';
import { Button, Hero, HeroLine } from '../global/index.js';
import LinkedText from '../global/LinkedText.jsx';

function PollCard({ poll }) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const status = usePollStatus(poll);

  return (
    <Hero eyebrow={describeTiming(words, poll, status)} title={poll.title}>
      {poll.description && <LinkedText color="white" text={poll.description} />}
      {poll.committeeName && (
        <HeroLine icon="git-network-outline">{poll.committeeName}</HeroLine>
      )}
      <HeroLine icon="people-outline">
        {t('polls.turnout', poll.turnout)}
      </HeroLine>
      {poll.event && (
        <Button
          look="amber"
          icon="calendar-outline"
          label={t('polls.openEvent')}
          onPress={() =>
            navigation.navigate('EventDetail', { id: poll.eventId })
          }
          className="mt-1"
        />
      )}
    </Hero>
  );
}

export default PollCard;
