import { View } from 'react-native';
import { useFromDoor } from '../../hooks/door.js';
import { useWords } from '../../hooks/words.js';
import { Button } from '../global/index.js';
import SheetButton from './SheetButton.jsx';

const HALF = 'shrink grow basis-half';

function DoorFooter({ event, turned, onTurn }) {
  const { t } = useWords();
  const visitors = useFromDoor(event.id, door => door.visitors.length);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        look="outline"
        label={
          turned
            ? t('attendance.door.toNames')
            : t('attendance.door.toVisitors', { visitors })
        }
        onPress={() => onTurn(!turned)}
        className={HALF}
      />
      <SheetButton event={event} className={HALF} />
    </View>
  );
}

export default DoorFooter;
