import {
  SheetFooter,
  SheetHeading,
  SheetRow,
  SheetWarnings,
} from '../components/AttendanceSheet/index.js';
import { DoorButton } from '../components/Door/index.js';
import {
  Column,
  Columns,
  Empty,
  ListScreen,
  SearchBox,
} from '../components/global/index.js';
import { useWide } from '../hooks/layout.js';
import { useNameSearch } from '../hooks/search.js';
import { useSheet } from '../hooks/sheet.js';
import { useWords } from '../hooks/words.js';

function EventSheet({ id }) {
  const { t } = useWords();
  const wide = useWide();
  const { query, rows, sheet } = useSheet(id);
  const [found, search] = useNameSearch(rows);

  return (
    <ListScreen
      wide
      cellWidth={240}
      query={query}
      items={found ?? []}
      keyOf={row => row.memberId}
      actions={
        wide &&
        sheet?.event.status === 'scheduled' && (
          <DoorButton eventId={id} look={sheet.isEarly ? 'amber' : 'outline'} />
        )
      }
      header={
        sheet && (
          <Columns>
            <Column>
              <SheetHeading
                event={sheet.event}
                isEarly={sheet.isEarly}
                offersDoor={!wide}
              />
            </Column>
            <Column>
              <SheetWarnings sheet={sheet} />
              <SearchBox onSearch={search} />
            </Column>
          </Columns>
        )
      }
      empty={
        <Empty
          icon="search-outline"
          title={t('general.nobodyFound')}
          hint={rows?.length > 0 && t('general.nobodyFoundHint')}
        />
      }
      renderItem={row =>
        sheet && (
          <SheetRow
            row={row}
            change={sheet.changes[row.memberId]}
            disabled={sheet.isLocked}
            onChange={sheet.change}
          />
        )
      }
      footer={sheet && <SheetFooter sheet={sheet} />}
    />
  );
}

/** Keyed, so that one meeting's changes never pass to another's sheet. */
function AttendanceSheet({ route: { params } }) {
  return <EventSheet key={params.id} id={params.id} />;
}

export default AttendanceSheet;
