import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import {
  getBulletinFigures,
  getMonthReport,
  getReport,
  setMonthSent,
} from '../api/reports.js';
import { describeMonth } from '../common/reports/month.js';
import { useCan, useClub } from './account.js';
import { useToldApart } from './namesakes.js';
import { useRead } from './read.js';
import { useWords } from './words.js';

export const useReport = period =>
  useRead({
    queryKey: ['report', period],
    queryFn: ({ signal }) => getReport(period, signal),
  });

export const useMonthReport = month =>
  useRead({
    queryKey: ['monthReport', month],
    queryFn: () => getMonthReport(month),
  });

export const useDescribedMonth = report =>
  describeMonth(useWords(), useClub(), {
    ...report,
    joined: useToldApart(report.joined),
    left: useToldApart(report.left),
    undatedLeavers: useToldApart(report.undatedLeavers),
  });

export const useMarkMonthSent = () => useMutation({ mutationFn: setMonthSent });

/** Nothing, to someone who reads no reports. */
export function useBulletinFigures(eventId) {
  const enabled = useCan('reports.read');
  const { data } = useRead({
    queryKey: ['bulletinFigures', eventId ?? 'latest'],
    queryFn: () => getBulletinFigures(eventId),
    enabled,
  });
  return enabled ? data : undefined;
}

/** Opens a meeting's sheet or, for someone who only reads reports, its page. */
export function useOpenMeeting() {
  const navigation = useNavigation();
  const screen = useCan('attendance.record') ? 'Sheet' : 'EventDetail';
  return ({ id }) => navigation.navigate(screen, { id });
}
