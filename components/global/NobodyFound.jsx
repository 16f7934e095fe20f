import { useWords } from '../../hooks/words.js';
import Empty from './Empty.jsx';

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
