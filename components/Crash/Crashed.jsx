import { useWords } from '../../hooks/words.js';
import { Brand, Button, Screen } from '../global/index.js';

function Crashed({ onBack }) {
  const { t } = useWords();
  return (
    <Screen>
      <Brand title={t('myPage.crashed')} subtitle={t('myPage.crashedHint')} />
      <Button
        icon="home-outline"
        label={t('myPage.backHome')}
        onPress={onBack}
      />
    </Screen>
  );
}

export default Crashed;
