import { keepPreviousData } from '@tanstack/react-query';
import { check } from '../common/schemas/check.js';
import { nextNumberSchema } from '../common/schemas/numbering.js';
import { getHolidays, getNextNumber } from '../api/planning.js';
import { useRead } from './read.js';

/** The `number` that a new event would take and the `last` one, once they are known. */
export function useNextNumber(draft) {
  const event = draft && check(nextNumberSchema, draft).value;
  const { data } = useRead({
    queryKey: ['nextNumber', event ?? null],
    queryFn: () => getNextNumber(event),
    enabled: Boolean(event),
    placeholderData: keepPreviousData,
  });
  return (event && data) || {};
}

export const useHolidays = () =>
  useRead({ queryKey: ['holidays'], queryFn: getHolidays });
