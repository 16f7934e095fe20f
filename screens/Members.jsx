import {
  ListScreen,
  MemberRow,
  NobodyFound,
  SearchBox,
} from '../components/global/index.js';
import { CommitteeFilter, RosterSummary } from '../components/Members/index.js';
import { useCommitteeFilter } from '../hooks/committees.js';
import { useRoster } from '../hooks/members.js';

function Members() {
  const filter = useCommitteeFilter();
  const { query, found, search } = useRoster({
    committeeId: filter.committeeId,
  });

  return (
    <ListScreen
      query={query}
      items={found}
      header={
        <>
          <SearchBox onSearch={search} />
          <CommitteeFilter filter={filter} />
          {found && <RosterSummary count={found.length} />}
        </>
      }
      empty={<NobodyFound />}
      renderItem={({ id, name, position }) => (
        <MemberRow id={id} name={name} subtitle={position} />
      )}
    />
  );
}

export default Members;
