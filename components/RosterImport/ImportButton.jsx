import { useConfirm } from '../../hooks/dialog.js';
import { useWords } from '../../hooks/words.js';
import { describeCounts, verdictOf } from '../../utils/rosterPreview.js';
import { Button } from '../global/index.js';

function ImportButton({ preview, busy, onImport }) {
  const { t } = useWords();
  const confirm = useConfirm();
  const press = async () => {
    const agreed = await confirm({
      title: t('roster.confirmTitle'),
      message: `${describeCounts(t, preview)}\n${t('roster.confirmHint')}`,
      action: t('roster.import'),
      look: 'solid',
    });
    if (agreed) onImport();
  };
  return (
    <Button
      label={t('roster.import')}
      busy={busy}
      disabled={verdictOf(preview) !== 'ready'}
      onPress={press}
    />
  );
}

export default ImportButton;
