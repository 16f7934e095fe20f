import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/words.js';
import FiguresRow from './FiguresRow.jsx';

function MemberFigures({ member, period }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { memberId: id, present, absent, madeUp, excused } = member;
  const notes = [
    member.exempt && t('attendance.exempt'),
    !member.active && t('attendance.report.inactive'),
  ];
  return (
    <FiguresRow
      title={member.name}
      subtitle={notes.filter(Boolean).join(' · ')}
      figures={{ present, absent, madeUp, excused }}
      rateColumn="rate"
      rate={member.rate}
      onPress={() => navigation.navigate('MemberAttendance', { id, ...period })}
    />
  );
}

export default MemberFigures;
