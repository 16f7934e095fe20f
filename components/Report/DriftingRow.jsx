import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/words.js';
import { Row } from '../global/index.js';

/** Leads to the member's page, from which they can be called. */
function DriftingRow({ member, leading, title = member.name }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { memberId: id, absencesRunning: times, absentSince } = member;
  return (
    <Row
      leading={leading}
      title={title}
      subtitle={
        absentSince
          ? t('attendance.report.absentSince', {
              times,
              date: format.date(absentSince),
            })
          : t('attendance.report.absentRunning', { times })
      }
      onPress={() => navigation.navigate('MemberDetail', { id })}
    />
  );
}

export default DriftingRow;
