import { useClearedGuests } from '../../hooks/replies.js';
import { useWords } from '../../hooks/words.js';
import Button from './Button.jsx';
import HeroLine from './HeroLine.jsx';

/** Absent takes a member's guests off. It may have been a slip, so this offers them back. */
function ClearedGuests({ event, reply }) {
  const { t } = useWords();
  const count = useClearedGuests(event);
  if (count === 0) return null;
  return (
    <>
      <HeroLine icon="people-outline">
        {t('events.guestsCleared', { count })}
      </HeroLine>
      {event.myResponse?.answer === 'attend' && (
        <Button
          look="amber"
          label={t('events.restoreGuests', { count })}
          busy={reply.isPending}
          onPress={() => reply.mutate({ guests: count, was: {} })}
        />
      )}
    </>
  );
}

export default ClearedGuests;
