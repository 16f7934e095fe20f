import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { saveSheet } from '../api/attendance.js';
import { getBook } from '../api/reports.js';
import {
  columnsNear,
  firstColumnAt,
  measureBook,
  nameColumns,
  pageOfBook,
} from '../utils/attendanceBook.js';
import { useClub } from './account.js';
import { useToday } from './clubTime.js';
import { useRoom, useTextScale } from './layout.js';
import { useRead } from './read.js';
import { useWords } from './words.js';

export const useBookPage = (params = {}) =>
  pageOfBook(params, useToday(), useClub().fiscalYearStartMonth);

export const useBook = period =>
  useRead({
    queryKey: ['book', period],
    queryFn: ({ signal }) => getBook(period, signal),
  });

/** The book's `sizes`, the columns that are `drawn`, and the `gaps` left for the others. */
export function useBookColumns(meetings) {
  const { format } = useWords();
  const room = useRoom();
  const textScale = useTextScale();
  const [first, setFirst] = useState(Infinity);
  const count = meetings.length;

  const sizes = useMemo(
    () => measureBook(room, textScale, count),
    [room, textScale, count],
  );
  const all = useMemo(() => {
    const names = nameColumns(format, meetings);
    const months = meetings.map(({ startsAt }) => startsAt.slice(0, 7));
    return meetings.map((meeting, index) => ({
      meeting,
      index,
      name: names[index],
      opensMonth: months[index] !== months[index - 1],
    }));
  }, [format, meetings]);

  const { from, to } = columnsNear(first, sizes, count);
  const columns = useMemo(
    () => ({
      sizes,
      count,
      drawn: all.slice(from, to),
      gaps: {
        paddingLeft: from * sizes.mark,
        paddingRight: (count - to) * sizes.mark,
      },
    }),
    [sizes, count, all, from, to],
  );
  return [columns, x => setFirst(firstColumnAt(x, sizes))];
}

/** Changes one record of a closed meeting. */
export const useCorrectMark = eventId =>
  useMutation({
    mutationFn: record =>
      saveSheet(eventId, { seenStatus: 'held', records: [record] }),
    meta: { done: 'attendance.sheet.saved' },
  });
