import { useWords } from '../../hooks/words.js';
import { DoorButton } from '../Door/index.js';
import { Hero, HeroLine, Pill } from '../global/index.js';

const tones = { scheduled: 'waiting', held: 'good', cancelled: 'neutral' };

function stageOf({ status, reopened, doorUsed }) {
  if (status !== 'scheduled') return status;
  if (reopened) return 'reopened';
  return doorUsed ? 'fromArrivals' : 'fromReplies';
}

function SheetHeading({ event, isEarly, offersDoor }) {
  const { t, format } = useWords();
  const { status } = event;
  const stage = isEarly ? 'early' : stageOf(event);

  return (
    <Hero
      eyebrow={format.dayTime(event.startsAt)}
      title={format.eventName(event)}
      badge={
        <Pill
          tone={tones[status]}
          label={t(`attendance.sheet.status.${status}`)}
        />
      }
    >
      <HeroLine>{t(`attendance.sheet.hint.${stage}`)}</HeroLine>
      {!event.countsForAttendance && (
        <HeroLine icon="information-circle-outline">
          {t(
            event.countsAsMakeup
              ? 'counting.hint.makeup'
              : 'attendance.sheet.notCounted',
          )}
        </HeroLine>
      )}
      {offersDoor && ['early', 'fromReplies'].includes(stage) && (
        <DoorButton eventId={event.id} look={isEarly ? 'amber' : 'onDark'} />
      )}
    </Hero>
  );
}

export default SheetHeading;
