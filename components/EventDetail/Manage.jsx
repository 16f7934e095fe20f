import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { allows } from '../../utils/rights.js';
import { DoorButton, DoorListButton } from '../Door/index.js';
import { Button } from '../global/index.js';
import UndoButton from './UndoButton.jsx';

/** What is done most with an event by those who run it. */
function Manage({ event }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { id, status } = event;
  if (status === 'cancelled')
    return <UndoButton event={event} verb="restore" />;

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {allows(event, 'door.keep') && (
        <DoorButton
          eventId={id}
          look={status === 'held' ? 'outline' : 'solid'}
          className="w-full"
        />
      )}
      {allows(event, 'door.keep') && status === 'scheduled' && (
        <DoorListButton eventId={id} className="w-full" />
      )}
      {allows(event, 'attendance.record') && (
        <Button
          look={status === 'held' ? 'solid' : 'outline'}
          label={t(
            status === 'held' ? 'events.seeAttendance' : 'events.openSheet',
          )}
          onPress={() => navigation.navigate('Sheet', { id })}
          className="shrink grow basis-label"
        />
      )}
      <Button
        look="outline"
        label={t('events.edit')}
        onPress={() => navigation.navigate('EditEvent', { id })}
        className="shrink grow basis-half"
      />
    </View>
  );
}

export default Manage;
