import { useMutation } from '@tanstack/react-query';
import { createLeave, deleteLeave, getLeaves } from '../services/leaves.js';
import { itemsOf, useRead } from './read.js';

export const useLeaves = memberId =>
  useRead({
    queryKey: ['leaves', memberId],
    queryFn: () => getLeaves(memberId),
    select: itemsOf,
  });

export const useAddLeave = memberId =>
  useMutation({
    mutationFn: period => createLeave(memberId, period),
    meta: { done: 'general.saved' },
  });

export const useRemoveLeave = () =>
  useMutation({ mutationFn: deleteLeave, meta: { done: 'general.deleted' } });
