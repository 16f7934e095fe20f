import { View } from 'react-native';
import { useMe } from '../../hooks/account.js';
import { useTapsWarning } from '../../hooks/doorTaps.js';
import { useMailLink } from '../../hooks/mailLink.js';
import { useDistinctName } from '../../hooks/namesakes.js';
import { useWords } from '../../hooks/words.js';
import { Avatar, ConfirmButton, Panel, Text } from '../global/index.js';

/** Couples share phones, so this says who would be checked in. Children are its buttons. */
function WhoseAccount({ children }) {
  const { t } = useWords();
  const me = useMe();
  const name = useDistinctName(me);
  const { changeAccount } = useMailLink();
  const tapsWarning = useTapsWarning();

  return (
    <Panel padded>
      <View className="flex-row items-center gap-3">
        <Avatar name={me.name} />
        <View className="flex-1">
          <Text color="muted">{t('checkIn.signedInAs')}</Text>
          <Text size="title" bold>
            {name}
          </Text>
        </View>
      </View>
      {children}
      <ConfirmButton
        look="outline"
        label={t('checkIn.notYou')}
        question={t('checkIn.changeQuestion', { name })}
        message={[tapsWarning, t('checkIn.changeMessage')]
          .filter(Boolean)
          .join('\n\n')}
        action={t('myPage.signOut')}
        onConfirm={changeAccount}
      />
    </Panel>
  );
}

export default WhoseAccount;
