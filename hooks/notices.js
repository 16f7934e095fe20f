import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { describeAudience } from '../common/audienceWords.js';
import { canKeepFiles } from '../common/schemas/announcements.js';
import { kindOfAudience } from '../common/schemas/audience.js';
import { wordsFor } from '../common/words.js';
import {
  getNotice,
  getNotices,
  getReach,
  getYetToRead,
  withdrawNotice,
} from '../api/notices.js';
import { saveNotice } from '../services/notices.js';
import { dismissAbout } from '../services/notifications.js';
import { noteRead } from '../services/readMarks.js';
import { UNCHOSEN } from '../utils/audienceForm.js';
import { bulletinOf } from '../utils/noticeForm.js';
import { useClub } from './account.js';
import { useAudienceWords } from './audience.js';
import { useToday } from './clubTime.js';
import { useAsk } from './dialog.js';
import { unreadOf, useHome } from './home.js';
import { itemsOf, usePages, useRead } from './read.js';
import { useWords } from './words.js';

// Replies come in while a notice is being written.
const REACH_REFRESH_MS = 10_000;

/** The badge is Home's count. When it or this list has news, the other is read again. */
export function useNotices() {
  const client = useQueryClient();
  const query = usePages({ queryKey: ['notices'], getPage: getNotices });
  const unreadCount = query.data?.filter(({ unread }) => unread).length;
  const isFresh = query.dataUpdatedAt > 0;
  const badge = useHome(unreadOf).data;
  useEffect(() => {
    if (!isFresh || unreadCount === badge) return;
    const readAt = noun => client.getQueryState([noun])?.dataUpdatedAt;
    const older = readAt('notices') < readAt('home') ? 'notices' : 'home';
    client.invalidateQueries({ queryKey: [older] }, { cancelRefetch: false });
  }, [client, isFresh, unreadCount, badge]);
  return query;
}

export const useNotice = id =>
  useRead({
    queryKey: ['notice', id],
    queryFn: () => getNotice(id),
    enabled: Boolean(id),
  });

/** A notice that is being read, which marks it so. The demo stores no mark. */
export function useOpenedNotice(id) {
  const query = useNotice(id);
  const { code, isDemo } = useClub();
  const inFront = useIsFocused();
  const notice = query.data;
  useEffect(() => {
    if (inFront && notice?.unread && !isDemo) noteRead(code, notice);
  }, [inFront, code, isDemo, notice]);
  const isShown = Boolean(query.data);
  useEffect(() => {
    if (isShown) dismissAbout(id);
  }, [isShown, id]);
  return query;
}

export const useYetToRead = id =>
  useRead({
    queryKey: ['yetToRead', id],
    queryFn: () => getYetToRead(id),
    select: itemsOf,
  });

/**
 * Whom a draft goes `to`, or else a sent `notice`: the kind of `audience`, its `name`
 * and, once that is known, its `count`.
 */
export function useRecipients(to, notice) {
  const words = useWords();
  const nameOf = useAudienceWords('notices', to);
  const { data: reach } = useRead({
    queryKey: ['reach', to],
    queryFn: () => getReach(to),
    enabled: !notice && to.eventId !== UNCHOSEN,
    refetchInterval: REACH_REFRESH_MS,
  });
  return notice
    ? {
        audience: notice.audience,
        name: describeAudience(words, 'notices', notice),
        count: notice.readership.members,
      }
    : { audience: kindOfAudience(to), name: nameOf(to), count: reach?.members };
}

/** It is worded in the club's language, whatever its sender reads. */
export function useBulletinDraft(file) {
  const club = useClub();
  const words = wordsFor(club.language, useWords().dateStyle);
  return bulletinOf(words, club, useToday(), file);
}

const sentTo = to =>
  kindOfAudience(to) === 'club' ? 'notices.toClub.sent' : 'notices.toSome.sent';

export const useSaveNotice = id =>
  useMutation({
    mutationFn: notice => saveNotice({ id, ...notice }),
    meta: {
      done: notice => (id || notice.id ? 'general.saved' : sentTo(notice.to)),
    },
  });

export const useWithdrawNotice = id =>
  useMutation({
    mutationFn: choice => withdrawNotice(id, choice),
    meta: { done: 'notices.withdrawn' },
  });

/**
 * `askToKeep(deed, notice, files)` resolves to whether files that are leaving a notice
 * stay in Documents, or to undefined if the member backs out.
 */
export function useKeepQuestion() {
  const words = useWords();
  const { t } = words;
  const ask = useAsk();

  return (deed, notice, files) => {
    const count = files.length;
    const keep = { value: true, label: t(`notices.${deed}.keep`, { count }) };
    const drop = {
      value: false,
      label: t(`notices.${deed}.drop`, { count }),
      look: 'absent',
    };
    const canKeep = canKeepFiles(notice);
    return ask({
      title: t(`notices.${deed}.question`),
      message: [
        t(`notices.${deed}.message`),
        files
          .map(({ title, category }) =>
            t('notices.listedUnder', {
              title,
              category: t(`documents.categories.${category}`),
            }),
          )
          .join('\n'),
        canKeep
          ? t('notices.keptFor', {
              name: describeAudience(words, 'documents', notice),
            })
          : t('errors.nowhereToKeep'),
      ].join('\n\n'),
      choices: canKeep ? [keep, drop] : [drop],
    });
  };
}
