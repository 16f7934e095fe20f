import { useState } from 'react';
import { ListScreen, SearchBox } from '../components/global/index.js';
import {
  CommitteeFilter,
  MemberRow,
  NobodyFound,
  RosterSummary,
} from '../components/Members/index.js';
import { useRoster } from '../hooks/members.js';

function Members() {
  const [committeeId, setCommitteeId] = useState(null);
  const { query, found, search } = useRoster({ committeeId });

  return (
    <ListScreen
      query={query}
      items={found}
      header={
        <>
          <SearchBox onSearch={search} />
          <CommitteeFilter value={committeeId} onChange={setCommitteeId} />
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
