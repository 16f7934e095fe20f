import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/words.js';
import { Button } from '../global/index.js';

/** A make-up that a sheet gave is corrected there. */
function OpenSheet({ event }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Button
      look="outline"
      label={t('counting.correctSheet')}
      onPress={() => navigation.navigate('Sheet', { id: event.id })}
    />
  );
}

export default OpenSheet;
