import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/words.js';
import { DateStamp, FirstFew, Row } from '../global/index.js';

/** The way to each event's replies. */
function ComingEvents({ events }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  return (
    <FirstFew items={events} few={3}>
      {({ id, title, number, startsAt }) => (
        <Row
          key={id}
          leading={<DateStamp date={startsAt} />}
          title={format.eventName({ title, number })}
          subtitle={t('duties.seeReplies', { time: format.time(startsAt) })}
          onPress={() => navigation.navigate('EventDetail', { id })}
        />
      )}
    </FirstFew>
  );
}

export default ComingEvents;
