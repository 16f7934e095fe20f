import { foldTyped } from '../../common/folding.js';
import { foldName } from '../../common/nameFolding.js';
import { groupBy } from './groups.js';

// One town can have a club of each, and a member can visit two of them in a day.
const MOVEMENTS = {
  rotary: ['Rotary', 'RC', 'ロータリー', 'ロータリーC'],
  rotaract: ['Rotaract', 'RAC', 'ローターアクト', 'ロータリーアクト'],
  interact: ['Interact', 'IAC', 'インターアクト'],
  lions: ['Lions', 'LC', 'ライオンズ', 'ライオンズC'],
  leo: ['Leo', 'レオ'],
  kiwanis: ['Kiwanis', 'KC', 'キワニス'],
  zonta: ['Zonta', 'ZC', 'ゾンタ'],
  unnamed: [''],
};

const CLUB = ['', 'Club', 'クラブ', '倶楽部'];

// A long-vowel mark is often typed as a dash, so it goes with the punctuation.
const fold = text =>
  foldName(text)
    .replaceAll('&', 'and')
    .replace(/[ヶゖ]/g, 'け')
    .replace(/[^\p{L}\p{M}\p{N}]|ー/gu, '');

const AFFIXES = Object.entries(MOVEMENTS).map(([movement, names]) => {
  const affix = names
    .flatMap(name => CLUB.map(club => fold(name + club)))
    .sort((a, b) => b.length - a.length)
    .join('|');
  const patterns = [
    `^(?:the)?(.+?)(?:${affix})$`,
    `^(?:the)?(?:${affix})(?:the)?(.+)$`,
    `^(?:the)?(?:${affix})(?:of|de)(?:the)?(.+)$`,
  ];
  return { movement, patterns: patterns.map(one => new RegExp(one, 'u')) };
});

/**
 * Each way to read a club's name as a `place` and a `movement`. There are several,
 * since with spaces gone nothing says whether "Marc" ends in "RC".
 */
function readingsOf({ visitedClub }) {
  const name = fold(visitedClub) || foldTyped(visitedClub);
  return AFFIXES.flatMap(({ movement, patterns }) =>
    patterns.map(pattern => ({ movement, place: pattern.exec(name)?.[1] })),
  ).filter(({ place }) => place);
}

const agree = (a, b) =>
  a.place === b.place &&
  (a.movement === b.movement || [a.movement, b.movement].includes('unnamed'));

const overlap = (some, others) =>
  some.some(one => others.some(other => agree(one, other)));

/** A member reports the club's own event under its title, or a part of it, or under the club's name. */
function namesOwnEvent(entry, title, club) {
  const [typed, name] = [entry.visitedClub, title].map(fold);
  return (
    Boolean(typed && name && (name.includes(typed) || typed.includes(name))) ||
    overlap(readingsOf(entry), readingsOf({ visitedClub: club.name }))
  );
}

const withReadings = makeup => ({ ...makeup, readings: readingsOf(makeup) });

/** Of two make-ups on one day. Two sheets are two events, whatever they are called. */
function areOneVisit(one, other, club) {
  if (other.fromSheet)
    return !one.fromSheet && namesOwnEvent(one, other.visitedClub, club);
  return one.fromSheet
    ? namesOwnEvent(other, one.visitedClub, club)
    : overlap(one.readings, other.readings);
}

/** Those of a member's `others` on a make-up's date that are the same visit. */
export function sameVisits(makeup, others, club) {
  const visit = withReadings(makeup);
  return others.filter(other => areOneVisit(visit, withReadings(other), club));
}

function doublesOfOneDay(makeups, club) {
  const visits = makeups.map(withReadings);
  return makeups.flatMap((makeup, i) => {
    const first = visits
      .slice(0, i)
      .findIndex(earlier => areOneVisit(earlier, visits[i], club));
    return first < 0 ? [] : { ...makeup, original: makeups[first] };
  });
}

/** The make-ups that repeat a visit from earlier in the list, which is their `original`. */
export function doublesAmong(makeups, club) {
  const days = groupBy(makeups, ({ memberId, date }) => memberId + date);
  return [...days.values()].flatMap(day => doublesOfOneDay(day, club));
}

/** Of entries paired with the events of their day, the pairs that match: one entry to one event. */
export function entriesForEvents(pairs, club) {
  const taken = new Set();
  return pairs.filter(pair => {
    const keys = [pair.id, pair.memberId + pair.eventId];
    if (keys.some(key => taken.has(key))) return false;
    if (!namesOwnEvent(pair, pair.title, club)) return false;
    keys.forEach(key => taken.add(key));
    return true;
  });
}
