import { tz } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { dateOf } from '../../common/time.js';

/** An instant, written with the club's offset. */
export const clubTime = (club, instant) =>
  formatISO(instant, { in: tz(club.timezone) }).replace('Z', '+00:00');

/** Reads a time with any offset, or with none, which means club time. */
export const readClubTime = (club, text) =>
  clubTime(club, parseISO(text, { in: tz(club.timezone) }));

export const clubToday = (club, now) => dateOf(clubTime(club, now));
