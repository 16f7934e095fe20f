import {
  ConfirmButton,
  Hero,
  LanguageChoice,
  Panel,
  Screen,
} from '../components/global/index.js';
import { useClub, useMe, useSignOut } from '../hooks/account.js';
import { useWords } from '../hooks/words.js';

function MyPage() {
  const { t } = useWords();
  const club = useClub();
  const me = useMe();
  const signOut = useSignOut();

  return (
    <Screen>
      <Hero eyebrow={club.name} title={me.name} />
      <Panel padded icon="language-outline" title={t('general.language')}>
        <LanguageChoice />
      </Panel>
      <ConfirmButton
        label={t('myPage.signOut')}
        question={t('myPage.signOutQuestion', { club: club.name })}
        onConfirm={() => signOut.mutate(club)}
      />
    </Screen>
  );
}

export default MyPage;
