import { useOpenLink } from '../../hooks/links.js';
import { useWords } from '../../hooks/words.js';
import { callLink } from '../../common/contactLinks.js';
import { IconButton } from '../global/index.js';

function CallButton({ name, phone }) {
  const { t } = useWords();
  const open = useOpenLink('tally.cannotCall');
  return (
    <IconButton
      icon="call"
      label={t('tally.call', { name })}
      onPress={() => open(callLink(phone))}
    />
  );
}

export default CallButton;
