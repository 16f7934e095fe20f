import { useNavigation } from '@react-navigation/native';
import { useCan } from '../../hooks/account.js';
import { useWords } from '../../hooks/words.js';
import { Banner, Button } from '../global/index.js';

/** Warns while a meeting of the period is missing from its figures. */
function Unclosed({ ids = [] }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const canClose = useCan('attendance.record');
  if (ids.length === 0) return null;
  return (
    <Banner text={t('attendance.report.unclosed', { count: ids.length })}>
      {canClose && (
        <Button
          look="outline"
          label={t('events.openSheet')}
          onPress={() => navigation.navigate('Sheet', { id: ids[0] })}
        />
      )}
    </Banner>
  );
}

export default Unclosed;
