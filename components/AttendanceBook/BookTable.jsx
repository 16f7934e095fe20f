import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { View } from 'react-native';
import { useBookColumns } from '../../hooks/attendanceBook.js';
import { useWords } from '../../hooks/words.js';
import { platform } from '../../platform/current.js';
import { ListCell } from '../global/index.js';
import ClubLine from './ClubLine.jsx';
import DateLine from './DateLine.jsx';
import MemberLine from './MemberLine.jsx';

const keyOf = ({ memberId }) => memberId;

/** These `members` by the book's meetings. Only the rows and columns near the view are drawn. */
function BookTable({ book, members, onOpenMark }) {
  const { Table } = platform.table;
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { from, to, meetings, clubRate } = book;
  const [columns, followScroll] = useBookColumns(meetings);
  const { whole, name, rate, mark } = columns.sizes;
  const line = mark * 1.25;

  const openMember = useCallback(
    id => navigate('MemberAttendance', { id, from, to }),
    [navigate, from, to],
  );
  const renderRow = useCallback(
    ({ item, index }) => (
      <MemberLine
        member={item}
        place={index + 2}
        columns={columns}
        onOpenMember={openMember}
        onOpenMark={onOpenMark}
      />
    ),
    [columns, openMember, onOpenMark],
  );

  return (
    <View className="min-h-[18rem] grow">
      {/* Out of the flow, so that the screen gives it a height, and not its rows. */}
      <View className="absolute inset-0 overflow-hidden rounded-card bg-white">
        <Table
          label={t('attendance.book.title')}
          width={whole}
          edges={{ top: line, right: rate, bottom: line, left: name }}
          columnCount={meetings.length + (rate > 0 ? 2 : 1)}
          head={<DateLine columns={columns} />}
          foot={
            <ClubLine
              columns={columns}
              place={members.length + 2}
              clubRate={clubRate}
            />
          }
          rows={members}
          keyOf={keyOf}
          renderRow={renderRow}
          // Handed in, since whatever the platform imports is loaded at launch.
          List={FlashList}
          Cell={ListCell}
          onScrollAcross={followScroll}
        />
      </View>
    </View>
  );
}

export default BookTable;
