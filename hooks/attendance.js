import { monthOf } from '../common/periods.js';
import { fiscalYearOf } from '../common/time.js';
import {
  getMemberHistory,
  getOwnHistory,
  getReport,
  getTodo,
} from '../api/attendance.js';
import { useClub } from './account.js';
import { useToday } from './clubTime.js';
import { useRead } from './read.js';

export function useUsualPeriods() {
  const today = useToday();
  return {
    thisMonth: monthOf(today),
    lastMonth: monthOf(today, -1),
    thisYear: fiscalYearOf(today, useClub().fiscalYearStartMonth),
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

export const useReport = period =>
  useRead({ queryKey: ['report', period], queryFn: () => getReport(period) });

export const useTodo = () => useRead({ queryKey: ['todo'], queryFn: getTodo });
