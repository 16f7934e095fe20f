import { MailHeld, Screen } from '../components/global/index.js';
import {
  Ballot,
  ManagePoll,
  NotAnswered,
  PollCard,
} from '../components/PollDetail/index.js';
import { useMailHeldSince } from '../hooks/office.js';
import { useLivePoll } from '../hooks/polls.js';
import { allows } from '../utils/rights.js';

function PollDetail({ route }) {
  const mailHeldSince = useMailHeldSince();
  return (
    <Screen query={useLivePoll(route.params.id)}>
      {poll => (
        <>
          <MailHeld since={mailHeldSince} />
          <PollCard poll={poll} />
          <Ballot key={poll.id} poll={poll} />
          <NotAnswered poll={poll} />
          {allows(poll, 'polls.manage') && <ManagePoll poll={poll} />}
        </>
      )}
    </Screen>
  );
}

export default PollDetail;
