import { useHasPassed, useTakesReplies } from '../../hooks/clubTime.js';
import { useWords } from '../../hooks/words.js';
import { OfficeContacts, Panel, Text } from '../global/index.js';

/** What a member can do once their reply is locked. */
function LateChange({ event }) {
  const { t } = useWords();
  const open = useTakesReplies(event);
  const over = useHasPassed(event.endsAt);
  if (!event.inAudience || open || over || event.status !== 'scheduled')
    return null;

  return (
    <Panel padded>
      <Text>{t('delivery.page.late')}</Text>
      <OfficeContacts />
    </Panel>
  );
}

export default LateChange;
