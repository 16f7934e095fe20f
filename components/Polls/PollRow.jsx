import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { usePollStatus } from '../../hooks/polls.js';
import { useWords } from '../../hooks/words.js';
import { describeTiming } from '../../common/polls.js';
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
      onPress={() => navigation.navigate('PollDetail', { id: poll.id })}
    >
      <View className="mt-1 flex-row flex-wrap items-center gap-2">
        <PollPill poll={poll} status={status} />
        {poll.committeeName && <Text color="muted">{poll.committeeName}</Text>}
      </View>
    </Row>
  );
}

export default PollRow;
