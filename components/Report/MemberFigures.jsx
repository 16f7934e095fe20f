import { useNavigation } from '@react-navigation/native';
import { exceptionsOf } from '../../common/reports/exceptions.js';
import { useWords } from '../../hooks/words.js';
import FiguresRow from './FiguresRow.jsx';

function MemberFigures({ member, period }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { memberId: id, present, absent, madeUp, excused } = member;
  const exceptions = exceptionsOf(member).map(exception => {
    const reason = t(`attendance.report.columns.${exception.reason}`);
    return exception.throughout
      ? reason
      : t('attendance.report.inPart', { ...exception, reason });
  });
  const notes = [
    member.perfectYears > 1 && t('attendance.report.yearsRunning', member),
    ...exceptions,
    exceptions.length > 0 &&
      member.counted > 0 &&
      t('attendance.report.clubShare', member),
    !member.active && t('attendance.report.inactive'),
  ];
  return (
    <FiguresRow
      title={member.name}
      subtitle={notes.filter(Boolean).join('\n')}
      figures={{ present, absent, madeUp, excused }}
      rateColumn="rate"
      rate={member.rate}
      onPress={() => navigation.navigate('MemberAttendance', { id, ...period })}
    />
  );
}

export default MemberFigures;
