import {
  SheetFooter,
  SheetHeading,
  SheetRow,
} from '../components/AttendanceSheet/index.js';
import { Empty, ListScreen, SearchBox } from '../components/global/index.js';
import { useNameSearch } from '../hooks/search.js';
import { useSheet } from '../hooks/sheet.js';
import { useWords } from '../hooks/words.js';

function AttendanceSheet({ route }) {
  const { id } = route.params;
  const { t } = useWords();
  const { query, rows, leftOut } = useSheet(id);
  const [found, search] = useNameSearch(rows);
  const event = query.data?.event;

  return (
    <ListScreen
      query={query}
      items={found ?? []}
      keyOf={row => row.memberId}
      header={
        event && (
          <>
            <SheetHeading event={event} leftOut={leftOut} />
            <SearchBox onSearch={search} />
          </>
        )
      }
      empty={
        <Empty
          icon="search-outline"
          title={t('general.nobodyFound')}
          hint={rows?.length > 0 && t('general.nobodyFoundHint')}
        />
      }
      renderItem={row => <SheetRow eventId={id} row={row} />}
      footer={event && <SheetFooter event={event} rows={rows} />}
    />
  );
}

export default AttendanceSheet;
