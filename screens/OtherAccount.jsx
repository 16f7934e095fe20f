import {
  Banner,
  Brand,
  Button,
  Panel,
  Screen,
  Text,
} from '../components/global/index.js';
import { useClub, useMe } from '../hooks/account.js';
import { useTapsWarning } from '../hooks/doorTaps.js';
import { useMailLink } from '../hooks/mailLink.js';
import { useMember } from '../hooks/members.js';
import { useWords } from '../hooks/words.js';

/** Stands before a screen that a mail to another member of the club links to. */
function OtherAccount() {
  const { t } = useWords();
  const club = useClub();
  const me = useMe();
  const { otherReaderId, changeAccount, keepAccount } = useMailLink();
  const { data: reader } = useMember(otherReaderId);
  const tapsWarning = useTapsWarning();

  return (
    <Screen>
      <Brand title={t('signIn.other.title', me)} subtitle={club.name} />
      <Panel padded>
        <Text bold>
          {reader
            ? t('signIn.other.sentTo', reader)
            : t('signIn.other.sentToAnother')}
        </Text>
        <Text>{t('signIn.other.warning', me)}</Text>
        {tapsWarning && <Banner icon="warning-outline" text={tapsWarning} />}
        <Button
          icon="log-in-outline"
          label={t('signIn.other.change')}
          onPress={changeAccount}
        />
        <Button
          look="outline"
          label={t('signIn.other.keep', me)}
          onPress={keepAccount}
        />
      </Panel>
    </Screen>
  );
}

export default OtherAccount;
