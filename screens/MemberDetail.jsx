import { Column, Columns, Screen } from '../components/global/index.js';
import { HistoryLink } from '../components/History/index.js';
import {
  Contact,
  ManageMember,
  Profile,
  Seats,
} from '../components/MemberDetail/index.js';
import { RemovalPanel } from '../components/MemberRemoval/index.js';
import { useCan } from '../hooks/account.js';
import { useMember } from '../hooks/members.js';

function MemberDetail({ route }) {
  const { id } = route.params;
  const canManage = useCan('members.manage');

  return (
    <Screen wide={canManage} query={useMember(id)}>
      {member => (
        <Columns>
          <Column>
            <Profile member={member} />
            <Contact member={member} />
            <Seats committees={member.committees} />
          </Column>
          <Column>
            {canManage && <ManageMember member={member} />}
            <HistoryLink screen="MemberHistory" params={{ memberId: id }} />
            {canManage && <RemovalPanel member={member} />}
          </Column>
        </Columns>
      )}
    </Screen>
  );
}

export default MemberDetail;
