import { useNavigation } from '@react-navigation/native';
import { useCancelEvent } from '../../hooks/events.js';
import { useWords } from '../../hooks/words.js';
import { Button, ConfirmButton } from '../global/index.js';

/** What the secretariat can do to an event. */
function Manage({ event }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const cancel = useCancelEvent(event.id);
  if (event.status === 'cancelled') return null;

  return (
    <>
      <Button
        label={t('events.takeAttendance')}
        onPress={() => navigation.navigate('Sheet', { id: event.id })}
      />
      <Button
        look="outline"
        label={t('events.edit')}
        onPress={() => navigation.navigate('EditEvent', { id: event.id })}
      />
      {event.status === 'scheduled' && (
        <ConfirmButton
          label={t('events.cancel')}
          question={t('events.cancelQuestion')}
          message={t('events.cancelMessage')}
          busy={cancel.isPending}
          onConfirm={cancel.mutate}
        />
      )}
    </>
  );
}

export default Manage;
