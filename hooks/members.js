import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  createMember,
  editMember,
  getMember,
  getMembers,
} from '../services/members.js';
import { createOrEdit } from '../utils/forms.js';
import { useListed } from './listed.js';
import { itemsOf, useRead } from './read.js';
import { useNameSearch } from './search.js';

export const useMembers = () =>
  useRead({ queryKey: ['members'], queryFn: getMembers, select: itemsOf });

/** Members to `search` among: the active or the deactivated, of a committee or of all. */
export function useRoster({ active = true, committeeId } = {}) {
  const query = useMembers();
  const [named, search] = useNameSearch(query.data);
  const found = useMemo(
    () =>
      named?.filter(
        member =>
          member.active === active &&
          (!committeeId ||
            member.committees.some(({ id }) => id === committeeId)),
      ),
    [named, active, committeeId],
  );
  return { query, found, search };
}

export const useMember = id =>
  useRead({
    ...useListed(['members'], id),
    queryKey: ['member', id],
    queryFn: () => getMember(id),
    enabled: Boolean(id),
  });

export const useSaveMember = id =>
  useMutation({
    mutationFn: createOrEdit(id, createMember, editMember),
    meta: { done: 'general.saved' },
  });
