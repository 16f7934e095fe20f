import { useToldApart } from '../../hooks/namesakes.js';
import { useWords } from '../../hooks/words.js';
import { FirstFew, Stamp } from '../global/index.js';
import { DriftingRow } from '../Report/index.js';

function DriftingMembers({ people }) {
  const { t } = useWords();
  return (
    <FirstFew items={useToldApart(people)} few={3}>
      {member => (
        <DriftingRow
          key={member.memberId}
          member={member}
          leading={<Stamp icon="trending-down-outline" />}
          title={t('attendance.report.isDrifting', member)}
        />
      )}
    </FirstFew>
  );
}

export default DriftingMembers;
