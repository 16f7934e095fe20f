import { Screen } from '../components/global/index.js';
import { NeverMember, PeriodsForm } from '../components/PeriodsEditor/index.js';
import { useMember } from '../hooks/members.js';

function PeriodsEditor({ route, navigation }) {
  return (
    <Screen query={useMember(route.params.id)}>
      {member =>
        member.periods && (
          <>
            <PeriodsForm member={member} onSaved={() => navigation.goBack()} />
            <NeverMember member={member} />
          </>
        )
      }
    </Screen>
  );
}

export default PeriodsEditor;
