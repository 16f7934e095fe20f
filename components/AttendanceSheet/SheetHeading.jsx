import { useHasPassed } from '../../hooks/clubTime.js';
import { useWords } from '../../hooks/words.js';
import { Hero, HeroLine, Pill } from '../global/index.js';
import LeftOut from './LeftOut.jsx';

const tones = { scheduled: 'waiting', held: 'good', cancelled: 'neutral' };

function SheetHeading({ event, leftOut }) {
  const { t, format } = useWords();
  const started = useHasPassed(event.startsAt);
  const { status } = event;
  const unclosed = event.reopened ? 'reopened' : !started && 'early';
  const stage = (status === 'scheduled' && unclosed) || status;

  return (
    <>
      <Hero
        eyebrow={format.dayTime(event.startsAt)}
        title={event.title}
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
            {t('attendance.sheet.notCounted')}
          </HeroLine>
        )}
      </Hero>
      {leftOut.length > 0 && <LeftOut eventId={event.id} people={leftOut} />}
    </>
  );
}

export default SheetHeading;
