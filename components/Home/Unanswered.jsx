import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/words.js';
import { DateStamp, Panel, Pill, Row, Stamp } from '../global/index.js';

function Unanswered({ home: { unanswered, nextMeeting } }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const items = unanswered.filter(({ id }) => id !== nextMeeting?.id);
  if (items.length === 0) return null;

  return (
    <Panel icon="hourglass-outline" title={t('home.waiting')}>
      {items.map(
        ({
          kind,
          id,
          title,
          number,
          startsAt,
          deadlineAt,
          closesAt,
          myResponse,
        }) =>
          kind === 'poll' ? (
            <Row
              key={id}
              leading={
                <Stamp caption={t('home.poll')} icon="options-outline" />
              }
              title={title}
              subtitle={t('home.closes', { time: format.dayTime(closesAt) })}
              onPress={() => navigation.navigate('PollDetail', { id })}
            />
          ) : (
            <Row
              key={id}
              leading={<DateStamp date={startsAt} />}
              title={format.eventName({ title, number })}
              subtitle={t('events.replyBy', {
                time: format.dayTime(deadlineAt),
              })}
              badge={
                myResponse && (
                  <Pill tone="waiting" label={t('questions.missing')} />
                )
              }
              onPress={() => navigation.navigate('EventDetail', { id })}
            />
          ),
      )}
    </Panel>
  );
}

export default Unanswered;
