import { CommitteeCard, SeatRow } from '../components/Committees/index.js';
import { Empty, ListScreen } from '../components/global/index.js';
import { useCommittee } from '../hooks/committees.js';
import { useWords } from '../hooks/words.js';
import { isGone } from '../utils/failures.js';

function CommitteeDetail({ route }) {
  const { t } = useWords();
  const { id, year } = route.params;
  const query = useCommittee(id, year);
  const committee = isGone(query) ? undefined : query.data;

  return (
    <ListScreen
      query={query}
      items={committee?.members}
      keyOf={({ memberId }) => memberId}
      header={committee && <CommitteeCard committee={committee} year={year} />}
      empty={<Empty icon="people-outline" title={t('committees.nobody')} />}
      renderItem={seat => (
        <SeatRow seat={seat} role={t(`committees.role.${seat.role}`)} />
      )}
    />
  );
}

export default CommitteeDetail;
