import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Text } from '../global/index.js';
import DoorCounts from './DoorCounts.jsx';
import SheetButton from './SheetButton.jsx';
import TapStatus from './TapStatus.jsx';

function DoorHero({ event, wide, isCutOff }) {
  const { t, format } = useWords();
  const { id, startsAt, status } = event;
  const isOpen = status === 'scheduled';

  return (
    <View
      className={`rounded-card bg-ink px-4 py-3 ${wide ? 'flex-row items-center gap-6' : 'gap-1'}`}
    >
      <View className={`gap-1 ${wide ? 'flex-1' : ''}`}>
        <Text size="caption" bold color="amber" numberOfLines={2}>
          {`${format.dayTime(startsAt)} · ${format.eventName(event)}`}
        </Text>
        {(wide || !isOpen) && (
          <Text role="heading" aria-level={2} size="title" bold color="white">
            {t(`attendance.door.heading.${status}`)}
          </Text>
        )}
      </View>
      <View className={`gap-1 ${wide ? 'basis-[17rem]' : ''}`}>
        <DoorCounts eventId={id} isOpen={isOpen} />
        <TapStatus eventId={id} isCutOff={isCutOff} />
      </View>
      {wide && <SheetButton event={event} look="amber" className="px-5" />}
    </View>
  );
}

export default DoorHero;
