import { useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  Brand,
  Button,
  LanguageChoice,
  Panel,
  Screen,
  TextBox,
} from '../components/global/index.js';
import { YourClubs } from '../components/MyPage/index.js';
import { useEnterClub } from '../hooks/account.js';
import { FaultContext, useFirstFault } from '../hooks/faults.js';
import { useWords } from '../hooks/words.js';
import { platform } from '../platform/current.js';
import { describeFailure } from '../utils/failures.js';

/** No `Form`: the server checks the one field, and a launch is spared Formik and Yup. */
function ClubCode() {
  const { t } = useWords();
  const [code, setCode] = useState('');
  const { mutate, isPending, error, variables, submittedAt } = useEnterClub();
  const problem =
    error && variables.code === code
      ? describeFailure(t, error, 'general.unreachable')
      : undefined;
  const submit = () => isPending || mutate({ code });
  const noteFault = useFirstFault({
    submitCount: submittedAt,
    isSubmitting: isPending,
    values: code,
  });

  // In a browser the page has been asking since before the app came.
  const input = useRef(null);
  const button = useRef(null);
  useLayoutEffect(
    () =>
      platform.opening?.takeOver(
        { input: input.current, button: button.current },
        early => {
          setCode(early.code);
          if (early.isSent) mutate({ code: early.code });
        },
      ),
    [mutate],
  );

  return (
    <Screen tellsOffline={false}>
      <Brand title="Tsudoi" subtitle={t('signIn.tagline')} />
      <Panel padded>
        <FaultContext value={noteFault}>
          <TextBox
            ref={input}
            label={t('signIn.clubCode')}
            hint={t('signIn.clubCodeHint')}
            error={problem}
            value={code}
            onChangeText={setCode}
            onSubmit={submit}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </FaultContext>
        <Button
          ref={button}
          label={t('signIn.continue')}
          busy={isPending}
          onPress={submit}
        />
      </Panel>
      <YourClubs />
      <View className="items-center">
        <LanguageChoice />
      </View>
    </Screen>
  );
}

export default ClubCode;
