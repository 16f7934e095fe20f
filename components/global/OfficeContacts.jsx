import { View } from 'react-native';
import { officeContactsOf } from '../../common/contactLinks.js';
import { useOffice } from '../../hooks/office.js';
import { useOpenLink } from '../../hooks/openLink.js';
import { useWords } from '../../hooks/words.js';
import Row from './Row.jsx';
import Stamp from './Stamp.jsx';

const icons = { phone: 'call-outline', email: 'mail-outline' };

/** Goes under any sentence that sends a member to the secretariat. */
function OfficeContacts() {
  const { t } = useWords();
  const open = useOpenLink('office.noApp');
  const contacts = officeContactsOf(useOffice());
  if (contacts.length === 0) return null;

  return (
    <View className="overflow-hidden rounded-control border-2 border-page">
      {contacts.map(({ kind, text, link }) => (
        <Row
          key={text}
          leading={<Stamp icon={icons[kind]} />}
          title={t(`office.${kind}`)}
          subtitle={text}
          onPress={() => open(link)}
        />
      ))}
    </View>
  );
}

export default OfficeContacts;
