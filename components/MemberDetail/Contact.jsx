import { useClub } from '../../hooks/account.js';
import { useCall } from '../../hooks/links.js';
import { useOpenLink } from '../../hooks/openLink.js';
import { useWords } from '../../hooks/words.js';
import { mailLink } from '../../common/contactLinks.js';
import { Empty, Panel, Pill, Row, Stamp } from '../global/index.js';

function Contact({ member: { name, phone, email, hidePhone, hideEmail } }) {
  const { t } = useWords();
  const { isDemo } = useClub();
  const open = useOpenLink('office.noApp');
  const call = useCall();
  const hidden = (
    <Pill icon="eye-off-outline" label={t('members.hiddenFromOthers')} />
  );

  return (
    <Panel icon="chatbubbles-outline" title={t('members.contact')}>
      {phone && (
        <Row
          leading={<Stamp icon="call-outline" />}
          title={t('members.call')}
          subtitle={phone}
          badge={hidePhone && hidden}
          onPress={() => call({ name, phone })}
        />
      )}
      {email && (
        <Row
          leading={<Stamp icon="mail-outline" />}
          title={t('members.write')}
          subtitle={email}
          badge={hideEmail && hidden}
          onPress={() => open(mailLink(email))}
        />
      )}
      {!phone && !email && (
        <Empty
          title={t(isDemo ? 'members.contactHidden' : 'members.noContact')}
        />
      )}
    </Panel>
  );
}

export default Contact;
