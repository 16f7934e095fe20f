import { CommitteeCard } from '../components/Committees/index.js';
import { Empty, ListScreen, MemberRow } from '../components/global/index.js';
import { useCommittee } from '../hooks/committees.js';
import { useWords } from '../hooks/words.js';
import { isGone } from '../utils/failures.js';

function CommitteeDetail({ route }) {
  const { t } = useWords();
  const query = useCommittee(route.params.id);
  const committee = isGone(query) ? undefined : query.data;

  return (
    <ListScreen
      query={query}
      items={committee?.members}
      keyOf={({ memberId }) => memberId}
      header={committee && <CommitteeCard committee={committee} />}
      empty={<Empty icon="people-outline" title={t('committees.nobody')} />}
      renderItem={({ memberId, name, role }) => (
        <MemberRow
          id={memberId}
          name={name}
          subtitle={t(`committees.role.${role}`)}
        />
      )}
    />
  );
}

export default CommitteeDetail;
