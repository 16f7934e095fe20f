import { useClub } from '../../hooks/account.js';
import { useOpenLink } from '../../hooks/links.js';
import { useWords } from '../../hooks/words.js';
import { callLink, mailLink } from '../../common/contactLinks.js';
import { Empty, Panel, Row, Stamp } from '../global/index.js';

function Contact({ member: { phone, email } }) {
  const { t } = useWords();
  const { isDemo } = useClub();
  const open = useOpenLink('members.noApp');

  return (
    <Panel icon="chatbubbles-outline" title={t('members.contact')}>
      {phone && (
        <Row
          leading={<Stamp icon="call-outline" />}
          title={t('members.call')}
          subtitle={phone}
          onPress={() => open(callLink(phone))}
        />
      )}
      {email && (
        <Row
          leading={<Stamp icon="mail-outline" />}
          title={t('members.write')}
          subtitle={email}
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
