import { useWords } from '../../hooks/words.js';
import Button from './Button.jsx';

function ShowMore({ busy, onPress }) {
  const { t } = useWords();
  return (
    <Button
      look="plain"
      icon="chevron-down"
      label={t('general.showMore')}
      busy={busy}
      onPress={onPress}
    />
  );
}

export default ShowMore;
