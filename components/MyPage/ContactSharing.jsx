import { useCan, usePreferences } from '../../hooks/account.js';
import { useOffice } from '../../hooks/office.js';
import { useWords } from '../../hooks/words.js';
import { Banner, Panel, Text, Toggle } from '../global/index.js';

function NoReplyAddress() {
  const { t } = useWords();
  return (
    useOffice().replyTo === null && <Banner text={t('myPage.noReplyAddress')} />
  );
}

function ContactSharing() {
  const { t } = useWords();
  const [{ hidePhone, hideEmail }, save] = usePreferences();
  const runsClub = useCan('club.manage');

  return (
    <Panel padded icon="eye-off-outline" title={t('myPage.contacts')}>
      <Toggle
        label={t('myPage.hidePhone')}
        value={hidePhone}
        onChange={hidden => save({ hidePhone: hidden })}
      />
      <Toggle
        label={t('myPage.hideEmail')}
        value={hideEmail}
        onChange={hidden => save({ hideEmail: hidden })}
      />
      <Text color="muted">{t('myPage.contactsHint')}</Text>
      {runsClub && hideEmail && <NoReplyAddress />}
    </Panel>
  );
}

export default ContactSharing;
