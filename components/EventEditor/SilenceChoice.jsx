import { useWords } from '../../hooks/words.js';
import { ToggleField } from '../global/index.js';

function SilenceChoice() {
  const { t } = useWords();
  return (
    <ToggleField
      name="expectSilent"
      label={t('events.expectSilent')}
      hint={t('events.expectSilentHint')}
    />
  );
}

export default SilenceChoice;
