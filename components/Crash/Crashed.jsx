import { useWords } from '../../hooks/words.js';
import { Brand, Button, Screen } from '../global/index.js';

function Crashed({ onBack }) {
  const { t } = useWords();
  return (
    <Screen>
      <Brand title={t('crash.title')} subtitle={t('crash.hint')} />
      <Button
        icon="home-outline"
        label={t('crash.backHome')}
        onPress={onBack}
      />
    </Screen>
  );
}

export default Crashed;
