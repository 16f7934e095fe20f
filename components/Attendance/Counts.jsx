import { useWords } from '../../hooks/words.js';
import { Text } from '../global/index.js';

/** The counts behind a member's rate, in a line. */
function Counts({ counts, color = 'muted' }) {
  const { t } = useWords();
  const parts = [
    'present',
    counts.madeUp > 0 ? 'absentMadeUp' : 'absent',
    ...(counts.excused > 0 ? ['excused'] : []),
  ];
  return (
    <Text color={color}>
      {parts.map(part => t(`attendance.counts.${part}`, counts)).join(' · ')}
    </Text>
  );
}

export default Counts;
