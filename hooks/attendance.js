import { monthOf } from '../common/periods.js';
import { fiscalYearOf, shiftDate } from '../common/time.js';
import { getMemberHistory, getOwnHistory, getTodo } from '../api/attendance.js';
import { useClub } from './account.js';
import { useToday } from './clubTime.js';
import { useRead } from './read.js';

export function useUsualPeriods() {
  const today = useToday();
  const { fiscalYearStartMonth } = useClub();
  const thisYear = fiscalYearOf(today, fiscalYearStartMonth);
  return {
    thisMonth: monthOf(today),
    lastMonth: monthOf(today, -1),
    thisYear,
    lastYear: fiscalYearOf(shiftDate(thisYear.from, -1), fiscalYearStartMonth),
  };
}

export const useOwnHistory = period =>
  useRead({
    queryKey: ['ownHistory', period],
    queryFn: () => getOwnHistory(period),
  });

export const useMemberHistory = (id, period) =>
  useRead({
    queryKey: ['memberHistory', id, period],
    queryFn: () => getMemberHistory(id, period),
  });

export const useTodo = () => useRead({ queryKey: ['todo'], queryFn: getTodo });
