import { useNavigation } from '@react-navigation/native';
import { useCan } from '../../hooks/account.js';
import { useWords } from '../../hooks/words.js';
import FiguresRow from './FiguresRow.jsx';

function MeetingFigures({ meeting }) {
  const { format } = useWords();
  const navigation = useNavigation();
  const screen = useCan('attendance.record') ? 'Sheet' : 'EventDetail';
  const { id, startsAt, counted, attended } = meeting;
  const rateOnTheDay = format.rate(meeting.rateOnTheDay);
  return (
    <FiguresRow
      title={format.fullDay(startsAt)}
      subtitle={`${format.time(startsAt)} · ${format.eventName(meeting)}`}
      figures={{ attended: `${attended} / ${counted}`, rateOnTheDay }}
      rateColumn="rateAfter"
      rate={meeting.rate}
      onPress={() => navigation.navigate(screen, { id })}
    />
  );
}

export default MeetingFigures;
