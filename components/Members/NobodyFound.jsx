import { useWords } from '../../hooks/words.js';
import { Empty } from '../global/index.js';

function NobodyFound() {
  const { t } = useWords();
  return (
    <Empty
      icon="search-outline"
      title={t('general.nobodyFound')}
      hint={t('general.nobodyFoundHint')}
    />
  );
}

export default NobodyFound;
