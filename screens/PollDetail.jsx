import { Screen } from '../components/global/index.js';
import {
  Ballot,
  ManagePoll,
  NotAnswered,
  PollCard,
} from '../components/PollDetail/index.js';
import { useIsSecretariat } from '../hooks/account.js';
import { useLivePoll } from '../hooks/polls.js';

function PollDetail({ route }) {
  const isSecretariat = useIsSecretariat();
  return (
    <Screen query={useLivePoll(route.params.id)}>
      {poll => (
        <>
          <PollCard poll={poll} />
          <Ballot key={poll.id} poll={poll} />
          <NotAnswered members={poll.notAnswered} />
          {isSecretariat && <ManagePoll poll={poll} />}
        </>
      )}
    </Screen>
  );
}

export default PollDetail;
