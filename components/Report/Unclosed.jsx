import { useNavigation } from '@react-navigation/native';
import { useCan } from '../../hooks/account.js';
import { useWords } from '../../hooks/words.js';
import { Banner, Button, FirstFew } from '../global/index.js';

/** Names the meetings that are missing from a report's figures, and leads to each. */
function Unclosed({ report }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const screen = useCan('attendance.record') ? 'Sheet' : 'EventDetail';
  const count = report?.meetingsUnclosed;
  if (!count) return null;
  return (
    <Banner text={t('attendance.report.unclosed', { count })}>
      <FirstFew items={report.unclosed} few={2}>
        {meeting => (
          <Button
            key={meeting.id}
            small
            look="outline"
            label={`${format.fullDay(meeting.startsAt)} · ${format.eventName(meeting)}`}
            onPress={() => navigation.navigate(screen, { id: meeting.id })}
          />
        )}
      </FirstFew>
    </Banner>
  );
}

export default Unclosed;
