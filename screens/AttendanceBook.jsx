import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import {
  BookActions,
  BookKey,
  BookTable,
  MarkDialog,
} from '../components/AttendanceBook/index.js';
import {
  Frame,
  Loaded,
  NobodyFound,
  NoMeetings,
  Page,
  SearchBox,
} from '../components/global/index.js';
import { useBook, useBookPage } from '../hooks/attendanceBook.js';
import { useNameSearch } from '../hooks/search.js';

function AttendanceBook({ route, navigation }) {
  const page = useBookPage(route.params);
  const query = useBook(page.period);
  const [members, search] = useNameSearch(query.data?.members);
  const [opened, open] = useState(null);

  function draw(book) {
    if (book.meetings.length === 0) return <NoMeetings />;
    if (members.length === 0) return <NobodyFound />;
    const member = members.find(one => one.memberId === opened?.memberId);
    const column = book.meetings.findIndex(({ id }) => id === opened?.eventId);
    return (
      <>
        <BookTable
          key={book.from + book.to}
          book={book}
          members={members}
          onOpenMark={open}
        />
        {member && column >= 0 && (
          <MarkDialog
            member={member}
            meeting={book.meetings[column]}
            column={column}
            onClose={() => open(null)}
          />
        )}
      </>
    );
  }

  return (
    <Frame
      wide
      query={query}
      actions={<BookActions page={page} onTurn={navigation.setParams} />}
    >
      {/* It scrolls only where the window is too low for a few rows. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        <Page wide className="grow gap-2 pb-3 pt-2">
          <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
            <View className="shrink grow basis-[16rem]">
              <SearchBox onSearch={search} />
            </View>
            <BookKey book={query.data} />
          </View>
          <Loaded query={query}>{draw}</Loaded>
        </Page>
      </ScrollView>
    </Frame>
  );
}

export default AttendanceBook;
