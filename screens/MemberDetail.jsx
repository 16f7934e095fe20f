import { Button, Screen } from '../components/global/index.js';
import { Leaves } from '../components/Leaves/index.js';
import { Contact, Profile, Seats } from '../components/MemberDetail/index.js';
import { useIsSecretariat } from '../hooks/account.js';
import { useMember } from '../hooks/members.js';
import { useWords } from '../hooks/words.js';

function MemberDetail({ route, navigation }) {
  const { id } = route.params;
  const { t } = useWords();
  const isSecretariat = useIsSecretariat();

  return (
    <Screen query={useMember(id)}>
      {member => (
        <>
          <Profile member={member} />
          <Contact member={member} />
          <Seats committees={member.committees} />
          {isSecretariat && <Leaves memberId={id} />}
          {isSecretariat && (
            <Button
              look="outline"
              label={t('members.edit')}
              onPress={() => navigation.navigate('EditMember', { id })}
            />
          )}
        </>
      )}
    </Screen>
  );
}

export default MemberDetail;
