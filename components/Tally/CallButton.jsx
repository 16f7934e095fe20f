import { useCall } from '../../hooks/links.js';
import { useWords } from '../../hooks/words.js';
import { IconButton } from '../global/index.js';

function CallButton({ name, phone }) {
  const { t } = useWords();
  const call = useCall();
  return (
    <IconButton
      icon="call"
      label={t('tally.call', { name })}
      onPress={() => call({ name, phone })}
    />
  );
}

export default CallButton;
