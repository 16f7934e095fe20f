import { useWords } from '../../hooks/words.js';
import { Button, Empty, Screen } from '../global/index.js';

function Crashed({ onBack }) {
  const { t } = useWords();
  return (
    <Screen>
      <Empty
        icon="alert-circle-outline"
        title={t('crash.title')}
        hint={t('crash.hint')}
      />
      <Button
        icon="home-outline"
        label={t('crash.backHome')}
        onPress={onBack}
      />
    </Screen>
  );
}

export default Crashed;
