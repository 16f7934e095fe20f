import { useMutation } from '@tanstack/react-query';
import { describeMonths } from '../common/periods.js';
import { fiscalYearNamed, nameOfFiscalYear } from '../common/time.js';
import { editSeats, getOfficers } from '../api/committees.js';
import { seatsApart } from '../utils/seats.js';
import { useClub } from './account.js';
import { useToday } from './clubTime.js';
import { useMembers } from './members.js';
import { useToldApart } from './namesakes.js';
import { useRead } from './read.js';
import { useWords } from './words.js';

// A `year` is a fiscal year's name. Wherever it is left out, this year is meant.

export const keyInYear = (key, year) => (year ? [...key, Number(year)] : key);

/** A year's `name`, days and `label`, and how many years `ahead` it is. */
export function useYear(year) {
  const words = useWords();
  const month = useClub().fiscalYearStartMonth;
  const present = nameOfFiscalYear(useToday(), month);
  const name = /^\d{4}$/.test(year) ? Number(year) : present;
  const days = fiscalYearNamed(name, month);
  return {
    name,
    ahead: name - present,
    ...days,
    label: describeMonths(words, days),
  };
}

export const useOfficers = year =>
  useRead({
    queryKey: keyInYear(['officers'], year),
    queryFn: () => getOfficers(year),
  });

/** Saves a year's seats, leaving out any committee that is no longer `listed`. */
export const useSaveYear = ({ name, from }, listed) =>
  useMutation({
    mutationFn: ({ committees, ...changes }) =>
      editSeats({
        ...changes,
        committees: committees?.filter(({ id }) =>
          listed.some(committee => committee.id === id),
        ),
        year: name,
        from,
      }),
    meta: { done: 'general.saved' },
  });

/** Gives the function that words how some seats differ from others, a person at a time. */
export function useSeatsApart() {
  const { t } = useWords();
  const people = useToldApart(useMembers().data) ?? [];
  const onCommittee = role => t(`committees.role.${role}`);
  return (seats, others, nameOf = onCommittee) =>
    seatsApart(seats, others).map(({ memberId, role }) =>
      t('forms.item', {
        name: people.find(({ id }) => id === memberId)?.name ?? '',
        value: role ? nameOf(role) : t('forms.removed'),
      }),
    );
}
