import { useNavigation } from '@react-navigation/native';
import { dateOf } from '../../common/time.js';
import { useWords } from '../../hooks/words.js';
import { markerOf } from '../../utils/calendar.js';
import { describeTotals } from '../../utils/sheet.js';
import { ReplyPill, Row, Text } from '../global/index.js';
import Marker from './Marker.jsx';

function EventRow({ event }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { id, place, status, startsAt, endsAt } = event;
  const when =
    dateOf(startsAt) === dateOf(endsAt)
      ? t('formats.span', {
          start: format.time(startsAt),
          end: format.time(endsAt),
        })
      : format.span(startsAt, endsAt);

  return (
    <Row
      leading={
        <Marker kind={markerOf(event)} hollow={status === 'cancelled'} />
      }
      title={format.eventName(event)}
      subtitle={when}
      badge={<ReplyPill event={event} />}
      onPress={() => navigation.navigate('EventDetail', { id })}
    >
      {place && <Text color="muted">{place}</Text>}
      {event.turnout && <Text>{describeTotals(t, event.turnout.counts)}</Text>}
    </Row>
  );
}

export default EventRow;
