import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  getNotice,
  getNotices,
  getYetToRead,
  markRead,
  saveNotice,
  withdrawNotice,
} from '../services/notices.js';
import { useClub } from './account.js';
import { useUploading } from './documents.js';
import { itemsOf, useOnline, usePages, useRead } from './read.js';

export const useNotices = () =>
  usePages({ queryKey: ['notices'], getPage: getNotices });

export const useNotice = id =>
  useRead({
    queryKey: ['notice', id],
    queryFn: () => getNotice(id),
    enabled: Boolean(id),
  });

/** A notice that is being read, which marks it so. The demo stores no mark. */
export function useOpenedNotice(id) {
  const query = useNotice(id);
  const { isDemo } = useClub();
  const online = useOnline();
  const { mutate } = useMutation({
    mutationFn: markRead,
    meta: { quiet: true },
  });
  const toMark = Boolean(query.data?.unread) && online && !isDemo;
  useEffect(() => {
    if (toMark) mutate(id);
  }, [toMark, mutate, id]);
  return query;
}

export const useYetToRead = id =>
  useRead({
    queryKey: ['yetToRead', id],
    queryFn: () => getYetToRead(id),
    select: itemsOf,
  });

export const useSaveNotice = id =>
  useUploading(
    (notice, onProgress) => saveNotice({ id, ...notice }, onProgress),
    notice => (id || notice.id ? 'general.saved' : 'notices.sent'),
  );

export const useWithdrawNotice = () =>
  useMutation({
    mutationFn: withdrawNotice,
    meta: { done: 'notices.withdrawn' },
  });
