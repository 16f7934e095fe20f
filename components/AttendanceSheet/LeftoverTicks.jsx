import { useNavigation } from '@react-navigation/native';
import { useCan } from '../../hooks/account.js';
import { useLeftoverTicks } from '../../hooks/leftoverTicks.js';
import { useWords } from '../../hooks/words.js';
import { Banner, Button } from '../global/index.js';

/** Leads to the sheets that release 1.0.0 left ticks for on this device, one at a time. */
function LeftoverTicks() {
  const { t } = useWords();
  const navigation = useNavigation();
  const maySave = useCan('attendance.record');
  const [ticks] = useLeftoverTicks();
  const [id] = Object.keys(ticks);
  if (!id || !maySave) return null;

  return (
    <Banner text={t('attendance.sheet.leftover.elsewhere')}>
      <Button
        look="outline"
        label={t('attendance.sheet.leftover.open')}
        onPress={() => navigation.navigate('Sheet', { id })}
      />
    </Banner>
  );
}

export default LeftoverTicks;
