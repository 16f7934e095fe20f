import { useMutation } from '@tanstack/react-query';
import {
  approveMakeup,
  createMakeup,
  deleteMakeup,
  getMakeups,
  getPreview,
  rejectMakeup,
  reopenMakeup,
} from '../api/makeups.js';
import { usePages, useRead } from './read.js';

/** The member's own, or with `{scope: 'club', status}` everyone's. */
export const useMakeups = (filter = {}) =>
  usePages({
    queryKey: ['makeups', filter],
    getPage: after => getMakeups({ ...filter, after }),
  });

/** Which absence a `visit` of `{date, memberId?}` would cover. */
export const useCreditPreview = visit =>
  useRead({
    queryKey: ['creditPreview', visit],
    queryFn: () => getPreview(visit),
    gcTime: 0,
  });

const useChange = (mutationFn, done) =>
  useMutation({ mutationFn, meta: { done } });

export const useApplyForMakeup = () => useChange(createMakeup, 'makeups.sent');

export const useEnterMakeup = () => useChange(createMakeup, 'general.saved');

export const useDeleteMakeup = id =>
  useChange(() => deleteMakeup(id), 'general.deleted');

export const useApproveMakeup = id =>
  useChange(() => approveMakeup(id), 'makeups.approveDone');

export const useRejectMakeup = id =>
  useChange(rejection => rejectMakeup(id, rejection), 'makeups.rejectDone');

export const useReopenMakeup = id =>
  useChange(() => reopenMakeup(id), 'makeups.reopenDone');
