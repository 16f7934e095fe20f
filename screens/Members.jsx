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
      wide
      cellWidth={240}
      query={query}
      items={found}
      header={
        <>
          <SearchBox onSearch={search} />
          <CommitteeFilter filter={filter} />
          {found && <RosterSummary people={found} />}
        </>
      }
      empty={<NobodyFound />}
      renderItem={({ id, name, kind, position }) => (
        <MemberRow id={id} name={name} kind={kind} subtitle={position} />
      )}
    />
  );
}

export default Members;
