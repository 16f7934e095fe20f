import { Linking } from 'react-native';
import { foldTyped } from '../../common/folding.js';
import { useWords } from '../../hooks/words.js';
import { showFailure } from '../../services/feedback.js';
import { IconButton } from '../global/index.js';

function CallButton({ name, phone }) {
  const { t } = useWords();
  const call = () =>
    Linking.openURL(`tel:${foldTyped(phone).replace(/[^\d+]/g, '')}`).catch(
      error => showFailure(error, 'tally.cannotCall'),
    );
  return (
    <IconButton icon="call" label={t('tally.call', { name })} onPress={call} />
  );
}

export default CallButton;
