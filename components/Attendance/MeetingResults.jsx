import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/words.js';
import { placeOfMakeup } from '../../utils/makeups.js';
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
      {({ id, title, number, startsAt, result, makeup, unseen }) => (
        <Row
          key={id}
          title={format.fullDay(startsAt)}
          subtitle={format.eventName({ title, number })}
          badge={<ResultPill result={makeup ? 'madeUp' : result} />}
          onPress={
            unseen
              ? undefined
              : () => navigation.navigate('EventDetail', { id })
          }
        >
          {makeup && !makeup.fromBook && (
            <Text>
              {t('attendance.madeUpAt', {
                club: placeOfMakeup(format, makeup),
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
