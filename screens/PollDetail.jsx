import { MailHeld, Screen } from '../components/global/index.js';
import {
  Ballot,
  ManagePoll,
  NotAnswered,
  PollCard,
} from '../components/PollDetail/index.js';
import { useCan } from '../hooks/account.js';
import { useMailHeldSince } from '../hooks/office.js';
import { useLivePoll } from '../hooks/polls.js';

function PollDetail({ route }) {
  const canManage = useCan('polls.manage');
  const mailHeldSince = useMailHeldSince();
  return (
    <Screen query={useLivePoll(route.params.id)}>
      {poll => (
        <>
          <MailHeld since={mailHeldSince} />
          <PollCard poll={poll} />
          <Ballot key={poll.id} poll={poll} />
          <NotAnswered members={poll.notAnswered} />
          {canManage && <ManagePoll poll={poll} />}
        </>
      )}
    </Screen>
  );
}

export default PollDetail;
