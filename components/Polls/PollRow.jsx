import { useNavigation } from '@react-navigation/native';
import { usePollStatus } from '../../hooks/polls.js';
import { useWords } from '../../hooks/words.js';
import { describeTiming } from '../../utils/polls.js';
import { Row, Text } from '../global/index.js';
import PollPill from './PollPill.jsx';

function PollRow({ poll }) {
  const words = useWords();
  const navigation = useNavigation();
  const status = usePollStatus(poll);

  return (
    <Row
      title={poll.title}
      subtitle={describeTiming(words, poll, status)}
      badge={<PollPill poll={poll} status={status} />}
      onPress={() => navigation.navigate('PollDetail', { id: poll.id })}
    >
      {poll.committeeName && <Text color="muted">{poll.committeeName}</Text>}
    </Row>
  );
}

export default PollRow;
