import { useReopenEvent } from '../../hooks/undoing.js';
import { useWords } from '../../hooks/words.js';
import { Button } from '../global/index.js';

function ReopenEvent({ event }) {
  const { t } = useWords();
  const reopen = useReopenEvent(event);
  return (
    <Button
      look="outline"
      icon="arrow-undo-outline"
      label={t('undoing.reopen.label')}
      busy={reopen.isPending}
      onPress={() => reopen.mutate()}
    />
  );
}

export default ReopenEvent;
