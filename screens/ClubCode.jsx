import { View } from 'react-native';
import { clubCodeSchema } from '../common/schemas/signIn.js';
import {
  Brand,
  Form,
  LanguageChoice,
  Panel,
  Screen,
  SubmitButton,
  TextField,
} from '../components/global/index.js';
import { YourClubs } from '../components/MyPage/index.js';
import { useEnterClub } from '../hooks/account.js';
import { useWords } from '../hooks/words.js';

function ClubCode() {
  const { t } = useWords();
  const enterClub = useEnterClub();

  return (
    <Screen>
      <Brand title="Tsudoi" subtitle={t('signIn.tagline')} />
      <Form
        schema={clubCodeSchema}
        initialValues={{ code: '' }}
        mutation={enterClub}
        guarded={false}
      >
        <Panel padded>
          <TextField
            name="code"
            label={t('signIn.clubCode')}
            hint={t('signIn.clubCodeHint')}
            autoCapitalize="none"
            autoCorrect={false}
            submits
          />
          <SubmitButton label={t('signIn.continue')} />
        </Panel>
      </Form>
      <YourClubs />
      <View className="items-center">
        <LanguageChoice />
      </View>
    </Screen>
  );
}

export default ClubCode;
