import { keepPreviousData, useMutation } from '@tanstack/react-query';
import {
  approveMakeup,
  createMakeup,
  deleteMakeup,
  getMakeups,
  getPreview,
  getSuggestions,
  previewSettlement,
  rejectMakeup,
  reopenMakeup,
  settleDouble,
} from '../api/makeups.js';
import { describeSettling } from '../utils/undoing.js';
import { useAskFirst } from './dialog.js';
import { usePages, useRead } from './read.js';
import { useWords } from './words.js';

/** The member's own, or with `{scope: 'club', status}` everyone's. */
export const useMakeups = (filter = {}) =>
  usePages({
    queryKey: ['makeups', filter],
    getPage: after => getMakeups({ ...filter, after }),
  });

/** Which absence a `visit` of `{date, memberId?, approve?}` would cover. */
export const useCreditPreview = (visit, enabled) =>
  useRead({
    queryKey: ['creditPreview', visit],
    queryFn: () => getPreview(visit),
    enabled,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });

/** The likely members and clubs. A card can be entered without them. */
export function useMakeupSuggestions() {
  const query = useRead({
    queryKey: ['makeupSuggestions'],
    queryFn: getSuggestions,
    // Last week's would change under the finger.
    gcTime: 0,
  });
  return { absentIds: [], clubs: [], ...query.data, query };
}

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

/** Says what counting a doubled visit once would change, and does that or leaves it be. */
export function useSettleDouble(double) {
  const words = useWords();
  const { t } = words;
  const ask = useAskFirst();
  const once = { value: false, label: t('makeups.double.countOnce') };
  const both = {
    value: true,
    label: t('makeups.double.keep'),
    look: 'outline',
  };

  return useChange(async () => {
    const preview = await previewSettlement(double.id);
    const keep = await ask({
      title: t('makeups.double.question', double),
      message: describeSettling(words, double, preview).join('\n\n'),
      choices: double.status === 'approved' ? [once, both] : [once],
    });
    return settleDouble(double.id, { keep });
  }, 'general.saved');
}
