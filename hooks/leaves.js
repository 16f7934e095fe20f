import { useMutation } from '@tanstack/react-query';
import { createLeave, deleteLeave, getLeaves } from '../api/leaves.js';
import { itemsOf, useRead } from './read.js';

export const useLeaves = memberId =>
  useRead({
    queryKey: ['leaves', memberId],
    queryFn: () => getLeaves(memberId),
    select: itemsOf,
  });

/** Once `add` has been refused for the leaves that it `overlaps`, it adds regardless. */
export function useAddLeave(memberId) {
  const mutation = useMutation({
    mutationFn: leave => createLeave(memberId, leave),
    meta: { done: 'general.saved', quiet: true },
  });
  const { error, mutateAsync } = mutation;
  const overlaps = error?.code === 'alreadyOnLeave' && error.values.leaves;
  return {
    add: {
      ...mutation,
      mutateAsync: period =>
        mutateAsync({ ...period, refuseDoubles: !overlaps }),
    },
    overlaps,
  };
}

export const useRemoveLeave = () =>
  useMutation({ mutationFn: deleteLeave, meta: { done: 'general.deleted' } });
