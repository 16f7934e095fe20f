import { useNavigation } from '@react-navigation/native';
import { dateOf } from '../../common/time.js';
import { useWords } from '../../hooks/words.js';
import { Button, ExportButtons } from '../global/index.js';
import CancelEvent from './CancelEvent.jsx';

/** What the secretariat can do to an event. */
function Manage({ event }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { id, status } = event;
  if (status === 'cancelled') return null;

  return (
    <>
      <Button
        label={t(
          status === 'held' ? 'events.seeAttendance' : 'events.takeAttendance',
        )}
        onPress={() => navigation.navigate('Sheet', { id })}
      />
      <ExportButtons
        path={`/events/${id}/export`}
        name={t('spreadsheets.repliesFile', { date: dateOf(event.startsAt) })}
        label={t('spreadsheets.downloadReplies')}
      />
      <Button
        look="outline"
        label={t('events.edit')}
        onPress={() => navigation.navigate('EditEvent', { id })}
      />
      {status === 'scheduled' && <CancelEvent event={event} />}
    </>
  );
}

export default Manage;
