import { View } from 'react-native';
import { SignInFirst } from '../components/CheckIn/index.js';
import { LostTaps } from '../components/Door/index.js';
import {
  Brand,
  Button,
  LanguageChoice,
  OfficeContacts,
  Panel,
  Screen,
  Text,
} from '../components/global/index.js';
import { EndReason, YourClubs } from '../components/MyPage/index.js';
import { useSignIn } from '../hooks/account.js';
import { useWords } from '../hooks/words.js';
import { chooseAnotherClub } from '../services/clubSwitch.js';
import { breakable } from '../utils/clubName.js';

function SignIn({ route: { params: club } }) {
  const { t } = useWords();
  const signIn = useSignIn();

  return (
    <Screen tellsOffline={false}>
      <Brand
        title={breakable(club.name)}
        subtitle={t('signIn.clubCodeIs', { code: club.code })}
      />
      <EndReason clubCode={club.code} />
      <SignInFirst />
      <LostTaps clubCode={club.code} />
      <Panel padded>
        <Text>{t('signIn.how')}</Text>
        <Button
          icon="log-in-outline"
          label={t('signIn.title')}
          busy={signIn.isPending}
          onPress={() => signIn.mutate(club.code)}
        />
        <Text color="muted">{t('signIn.noAccount')}</Text>
        <OfficeContacts />
      </Panel>
      <Button
        look="outline"
        label={t('signIn.otherClub')}
        onPress={chooseAnotherClub}
      />
      <YourClubs />
      <View className="items-center">
        <LanguageChoice />
      </View>
    </Screen>
  );
}

export default SignIn;
