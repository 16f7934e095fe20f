import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  createCommittee,
  deleteCommittee,
  editCommittee,
  getCommittee,
  getCommittees,
  previewRetirement,
  restoreCommittee,
  retireCommittee,
} from '../api/committees.js';
import { createOrEdit } from '../utils/forms.js';
import { describeRetirement } from '../utils/seats.js';
import { useConfirm, useConfirmFirst } from './dialog.js';
import { createUnlessDouble } from './doubles.js';
import { useListed } from './listed.js';
import { itemsOf, useRead } from './read.js';
import { useWords } from './words.js';
import { keyInYear } from './years.js';

export const useCommittees = year =>
  useRead({
    queryKey: keyInYear(['committees'], year),
    queryFn: () => getCommittees({ year }),
    select: itemsOf,
  });

export const useRetiredCommittees = () =>
  useRead({
    queryKey: ['committees', 'retired'],
    queryFn: () => getCommittees({ status: 'retired' }),
    select: itemsOf,
  });

/** Options for `Choices`: the whole club, as null, then each committee. */
export function useCommitteeOptions() {
  const { t } = useWords();
  const { data: committees = [] } = useCommittees();
  return [
    { value: null, label: t('committees.wholeClub') },
    ...committees.map(({ id, name }) => ({ value: id, label: name })),
  ];
}

/** Which committee to show. If that one is deleted, it is the whole club again. */
export function useCommitteeFilter() {
  const options = useCommitteeOptions();
  const [chosen, choose] = useState(null);
  const exists = options.some(({ value }) => value === chosen);
  return { options, committeeId: exists ? chosen : null, choose };
}

export const useCommittee = (id, year) =>
  useRead({
    ...useListed(keyInYear(['committees'], year), id),
    queryKey: keyInYear(['committee', id], year),
    queryFn: () => getCommittee(id, year),
    enabled: Boolean(id),
  });

/** Asks first if the club has another committee of that name. */
export function useSaveCommittee(id, year) {
  const { t } = useWords();
  const confirm = useConfirm();
  const save = fields =>
    createOrEdit(id, createCommittee, editCommittee)({ ...fields, year });

  return useMutation({
    mutationFn: fields =>
      createUnlessDouble(save, fields, 'committeeExists', async double => {
        const agreed = await confirm({
          title: t('errors.committeeExists', double),
          message: t(
            double.retired
              ? 'committees.doubleRetired'
              : 'committees.doubleMessage',
          ),
          action: t('committees.keepBoth'),
          look: 'warning',
        });
        return agreed && (() => save(fields));
      }),
    meta: { done: 'general.saved' },
  });
}

/** Says first what will happen. */
export function useRetireCommittee({ id, name }) {
  const words = useWords();
  const confirm = useConfirmFirst();

  return useMutation({
    async mutationFn(when) {
      await confirm({
        title: words.t('committees.retireQuestion', { name }),
        message: describeRetirement(words, await previewRetirement(id, when)),
        action: words.t('committees.retire'),
      });
      return retireCommittee(id, when);
    },
    meta: { done: 'general.saved' },
  });
}

export const useRestoreCommittee = () =>
  useMutation({
    mutationFn: restoreCommittee,
    meta: { done: 'general.saved' },
  });

export const useDeleteCommittee = () =>
  useMutation({
    mutationFn: deleteCommittee,
    meta: { done: 'general.deleted' },
  });
