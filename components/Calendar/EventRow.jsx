import { useNavigation } from '@react-navigation/native';
import { dateOf } from '../../common/time.js';
import { useWords } from '../../hooks/words.js';
import { markerOf } from '../../utils/calendar.js';
import { ReplyPill, Row } from '../global/index.js';
import Marker from './Marker.jsx';

function EventRow({ event }) {
  const { format } = useWords();
  const navigation = useNavigation();
  const { id, title, place, status, startsAt, endsAt } = event;
  const when =
    dateOf(startsAt) === dateOf(endsAt)
      ? format.time(startsAt)
      : format.span(startsAt, endsAt);

  return (
    <Row
      leading={
        <Marker kind={markerOf(event)} hollow={status === 'cancelled'} />
      }
      title={title}
      subtitle={[when, place].filter(Boolean).join(' · ')}
      badge={<ReplyPill event={event} />}
      onPress={() => navigation.navigate('EventDetail', { id })}
    />
  );
}

export default EventRow;
