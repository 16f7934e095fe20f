import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/words.js';
import {
  FirstFew,
  NoMeetings,
  ResultPill,
  Row,
  Text,
} from '../global/index.js';

/** What one member was at each meeting. */
function MeetingResults({ meetings, few }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  if (meetings.length === 0) return <NoMeetings />;

  return (
    <FirstFew items={meetings} few={few}>
      {({ id, title, startsAt, result, makeup, unseen }) => (
        <Row
          key={id}
          title={format.fullDay(startsAt)}
          subtitle={title}
          badge={<ResultPill result={makeup ? 'madeUp' : result} />}
          onPress={
            unseen
              ? undefined
              : () => navigation.navigate('EventDetail', { id })
          }
        >
          {makeup && (
            <Text>
              {t('attendance.madeUpAt', {
                club: makeup.visitedClub,
                day: format.day(makeup.date),
              })}
            </Text>
          )}
        </Row>
      )}
    </FirstFew>
  );
}

export default MeetingResults;
