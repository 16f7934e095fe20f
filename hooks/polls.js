import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  answerPoll,
  createPoll,
  deletePoll,
  editPoll,
  fixPoll,
  getPoll,
  getPolls,
} from '../api/polls.js';
import { dismissAbout } from '../services/notifications.js';
import { createOrEdit } from '../utils/forms.js';
import { useHasPassed } from './clubTime.js';
import { useListed } from './listed.js';
import { usePages, useRead } from './read.js';

const COUNTS_REFRESH_MS = 3000;

export const usePolls = () =>
  usePages({ queryKey: ['polls'], getPage: getPolls });

export const usePoll = (id, options) =>
  useRead({
    ...useListed(['polls'], id),
    queryKey: ['poll', id],
    queryFn: () => getPoll(id),
    enabled: Boolean(id),
    ...options,
  });

/** A poll whose counts keep themselves fresh while marks can still come. */
export const useLivePoll = id =>
  usePoll(id, {
    enabled: useIsFocused(),
    refetchInterval: ({ state: { data } }) =>
      data?.status === 'open' ? COUNTS_REFRESH_MS : false,
  });

/** A poll closes on time even while it is on screen, or read offline. */
export function usePollStatus({ status, closesAt }) {
  const late = useHasPassed(closesAt);
  return status === 'open' && late ? 'closed' : status;
}

/** A write that answers with the poll, which is then shown at once. */
function usePollChange(mutationFn, done, onSaved) {
  const client = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(poll) {
      client.setQueryData(['poll', poll.id], poll);
      onSaved?.(poll);
    },
    meta: { done },
  });
}

export const useSavePoll = id =>
  usePollChange(
    createOrEdit(id, createPoll, editPoll),
    id ? 'general.saved' : 'polls.sent',
  );

export const useAnswerPoll = id =>
  usePollChange(
    answers => answerPoll(id, answers),
    'polls.answersSaved',
    () => dismissAbout(id),
  );

/** `onFixed` is called from here, since the button that asked is gone once the poll is fixed. */
export const useFixPoll = (id, onFixed) =>
  usePollChange(
    candidateId => fixPoll(id, candidateId),
    'polls.fixed',
    onFixed,
  );

export const useDeletePoll = () =>
  useMutation({ mutationFn: deletePoll, meta: { done: 'general.deleted' } });
