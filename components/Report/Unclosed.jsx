import { useNavigation } from '@react-navigation/native';
import { isWithin } from '../../common/periods.js';
import { dateOf } from '../../common/time.js';
import { useTodo } from '../../hooks/attendance.js';
import { useWords } from '../../hooks/words.js';
import { Banner, Button } from '../global/index.js';

/** Warns while a meeting of the period is missing from its figures. */
function Unclosed({ period }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const unclosed = (useTodo().data?.meetingsToClose ?? []).filter(meeting =>
    isWithin(period, dateOf(meeting.startsAt)),
  );
  if (unclosed.length === 0) return null;
  return (
    <Banner text={t('attendance.report.unclosed', { count: unclosed.length })}>
      <Button
        look="outline"
        label={t('events.takeAttendance')}
        onPress={() => navigation.navigate('Sheet', { id: unclosed[0].id })}
      />
    </Banner>
  );
}

export default Unclosed;
