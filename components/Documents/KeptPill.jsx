import { useWords } from '../../hooks/words.js';
import { Pill } from '../global/index.js';

function KeptPill() {
  const { t } = useWords();
  return <Pill tone="good" icon="checkmark" label={t('documents.kept')} />;
}

export default KeptPill;
