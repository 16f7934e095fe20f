import {
  getMemberHistory,
  getOwnHistory,
  getReport,
  getTodo,
} from '../services/attendance.js';
import { useRead } from './read.js';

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
