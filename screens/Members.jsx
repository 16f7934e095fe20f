import { printPaths } from '../api/prints.js';
import {
  ListScreen,
  MemberRow,
  NobodyFound,
  PrintButton,
  SearchBox,
} from '../components/global/index.js';
import { CommitteeFilter, RosterSummary } from '../components/Members/index.js';
import { useCan } from '../hooks/account.js';
import { useCommitteeFilter } from '../hooks/committees.js';
import { useWide } from '../hooks/layout.js';
import { useRoster } from '../hooks/members.js';
import { useWords } from '../hooks/words.js';

function Members() {
  const { t } = useWords();
  const wide = useWide();
  const keepsRoster = useCan('members.manage');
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
      actions={
        wide &&
        keepsRoster && (
          <PrintButton
            small
            path={printPaths.roster()}
            label={t('paper.roster.print')}
          />
        )
      }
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
