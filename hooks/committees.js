import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  createCommittee,
  deleteCommittee,
  editCommittee,
  getCommittee,
  getCommittees,
} from '../services/committees.js';
import { createOrEdit } from '../utils/forms.js';
import { useListed } from './listed.js';
import { itemsOf, useRead } from './read.js';
import { useWords } from './words.js';

export const useCommittees = () =>
  useRead({
    queryKey: ['committees'],
    queryFn: getCommittees,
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

export const useCommittee = id =>
  useRead({
    ...useListed(['committees'], id),
    queryKey: ['committee', id],
    queryFn: () => getCommittee(id),
    enabled: Boolean(id),
  });

export const useSaveCommittee = id =>
  useMutation({
    mutationFn: createOrEdit(id, createCommittee, editCommittee),
    meta: { done: 'general.saved' },
  });

export const useDeleteCommittee = () =>
  useMutation({
    mutationFn: deleteCommittee,
    meta: { done: 'general.deleted' },
  });
