import { useStalledTaps } from '../../hooks/doorTaps.js';
import { useWords } from '../../hooks/words.js';
import { Banner, Hero, HeroLine } from '../global/index.js';
import DoorButton from './DoorButton.jsx';
import RefusedTaps from './RefusedTaps.jsx';

/** For Home: this device's taps that are not saved, and a helper's `doors` of today. */
function DoorDuty({ doors = [] }) {
  const { t, format } = useWords();
  const { length: count } = useStalledTaps();
  return (
    <>
      {count > 0 && (
        <Banner
          icon="cloud-offline-outline"
          text={t('attendance.door.stillWaiting', { count })}
        />
      )}
      <RefusedTaps />
      {doors.map(event => (
        <Hero
          key={event.id}
          eyebrow={t('attendance.door.today')}
          title={format.eventName(event)}
        >
          <HeroLine icon="time-outline">
            {format.dayTime(event.startsAt)}
          </HeroLine>
          <DoorButton eventId={event.id} look="amber" />
        </Hero>
      ))}
    </>
  );
}

export default DoorDuty;
