import {
  Column,
  Columns,
  MailHeld,
  Screen,
} from '../components/global/index.js';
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
  const query = useLivePoll(route.params.id);
  return (
    <Screen wide={allows(query.data, 'polls.manage')} query={query}>
      {poll => (
        <>
          <MailHeld since={mailHeldSince} />
          <PollCard poll={poll} />
          <Columns>
            <Column share="main">
              <Ballot key={poll.id} poll={poll} />
            </Column>
            <Column>
              <NotAnswered poll={poll} />
              {allows(poll, 'polls.manage') && <ManagePoll poll={poll} />}
            </Column>
          </Columns>
        </>
      )}
    </Screen>
  );
}

export default PollDetail;
