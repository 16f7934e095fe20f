import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  deleteMember,
  eraseMember,
  mergeMembers,
  previewDeletion,
  previewErasure,
  previewMerge,
} from '../api/removal.js';
import { likelyFirst } from '../utils/merging.js';
import { useMembers } from './members.js';
import { useNameSearch } from './search.js';

const ways = {
  merge: { look: previewMerge, act: mergeMembers, done: 'merging.done' },
  delete: {
    look: previewDeletion,
    act: deleteMember,
    done: 'removal.delete.done',
  },
  erase: { look: previewErasure, act: eraseMember, done: 'removal.erase.done' },
};

/**
 * `consider(whom)` asks the server what would happen, and `agree()` does just that.
 * A preview is no read: it must never be shown from memory.
 */
export function useRemoval(way, onDone) {
  const { look, act, done } = ways[way];
  const preview = useMutation({
    mutationFn: look,
    meta: { quiet: true, changesNothing: true },
  });
  const removal = useMutation({ mutationFn: act, meta: { quiet: true, done } });
  const whom = preview.variables;
  const error = preview.error ?? removal.error;

  const finish = () => {
    preview.reset();
    onDone(whom);
  };
  return {
    whom,
    preview: preview.data,
    error,
    isRefused: error?.status === 409,
    isLooking: preview.isPending,
    isSaving: removal.isPending,
    consider(next) {
      removal.reset();
      preview.mutate(next);
    },
    agree: () => removal.mutate(whom, { onSuccess: finish }),
    back: () => removal.isPending || preview.reset(),
  };
}

/** A `member`, and everyone else to `search` among for their duplicate, as on the roster. */
export function useDuplicateSearch(id) {
  const query = useMembers();
  const roster = query.data;
  const member = roster?.find(one => one.id === id);
  const [named, search] = useNameSearch(roster);
  const found = useMemo(() => {
    if (!member) return [];
    const ids = new Set(named.map(one => one.id));
    return likelyFirst(
      member,
      roster.filter(one => one !== member && ids.has(one.id)),
    );
  }, [roster, named, member]);
  return { query, member, found, search };
}
