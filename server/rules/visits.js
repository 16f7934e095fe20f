import { foldName, foldTyped } from '../../common/folding.js';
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

/** Those of a member's `others` on a make-up's date that name the same club. */
export function sameVisits(makeup, others) {
  const readings = readingsOf(makeup);
  return others.filter(other => overlap(readings, readingsOf(other)));
}

function doublesOfOneDay(makeups) {
  const readings = makeups.map(readingsOf);
  return makeups.flatMap((makeup, i) => {
    const first = readings.findIndex(those => overlap(those, readings[i]));
    return first < i ? { ...makeup, original: makeups[first] } : [];
  });
}

/** The make-ups that repeat a visit from earlier in the list, which is their `original`. */
export function doublesAmong(makeups) {
  const days = groupBy(makeups, ({ memberId, date }) => memberId + date);
  return [...days.values()].flatMap(doublesOfOneDay);
}
