import { useMutation } from '@tanstack/react-query';
import {
  createMember,
  editMember,
  getMember,
  getMembers,
} from '../services/members.js';
import { itemsOf, useRead } from './read.js';

export const useMembers = () =>
  useRead({ queryKey: ['members'], queryFn: getMembers, select: itemsOf });

export const useMember = id =>
  useRead({
    queryKey: ['member', id],
    queryFn: () => getMember(id),
    enabled: Boolean(id),
  });

export const useSaveMember = id =>
  useMutation({
    mutationFn: member => (id ? editMember(id, member) : createMember(member)),
    meta: { done: 'general.saved' },
  });
