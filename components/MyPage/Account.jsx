import { useClub, useSignOut } from '../../hooks/account.js';
import { useTapsWarning } from '../../hooks/doorTaps.js';
import { useWords } from '../../hooks/words.js';
import { chooseAnotherClub } from '../../services/clubSwitch.js';
import { ConfirmButton, Icon, Row } from '../global/index.js';
import YourClubs from './YourClubs.jsx';

function Account() {
  const { t } = useWords();
  const club = useClub();
  const signOut = useSignOut();
  const warning = useTapsWarning();
  if (club.isDemo) return <YourClubs />;

  return (
    <>
      <YourClubs>
        <Row
          leading={<Icon name="add-circle-outline" size={26} />}
          title={t('myPage.addClub')}
          onPress={chooseAnotherClub}
        />
      </YourClubs>
      <ConfirmButton
        icon="log-out-outline"
        label={t('myPage.signOut')}
        question={t('myPage.signOutQuestion', { club: club.name })}
        message={[warning, t('myPage.signOutMessage')]
          .filter(Boolean)
          .join('\n\n')}
        onConfirm={signOut}
      />
    </>
  );
}

export default Account;
