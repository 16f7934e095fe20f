import { toHiragana, toKatakana } from 'wanakana';
import { foldName } from './nameFolding.js';

// People's names are compared here and nowhere else.

const BETWEEN_WORDS = /[\s,，、.．・･=＝()（）‐-]+/;
// Longer names are taken as they are written, which bounds the work for each.
const MOST_WORDS = 6;
const INITIAL = /^\p{Ll}(?=.)/u;
const VOICING = /[\u3099\u309a]/g;
// In Unicode, each comes just before its full-sized form.
const SMALL_KANA = /[ぁぃぅぇぉっゃゅょゎ]/g;

function wordsOf(name) {
  const words = name.split(BETWEEN_WORDS).map(foldName).filter(Boolean);
  return words.length > 0 ? words : [foldName(name)];
}

/**
 * The words run together, starting from each in turn. Only a space shows where a name
 * may be turned round: 太郎 山田 is 山田太郎, but 中田 is not 田中.
 */
const turnsOf = words =>
  words.length < 2 || words.length > MOST_WORDS
    ? [words.join('')]
    : words.map((_, i) => [...words.slice(i), ...words.slice(0, i)].join(''));

const inAnyOrder = words => [...words].sort().join(' ');

const spellingsOf = words => [...turnsOf(words), inAnyOrder(words)];

/** With one word left out, or cut to its initial. Two words remain, and one is whole. */
const shortenedOnce = words =>
  words
    .flatMap((word, i) =>
      [[], INITIAL.exec(word)]
        .filter(Boolean)
        .map(rest => [...words.slice(0, i), ...rest, ...words.slice(i + 1)]),
    )
    .filter(left => left.length > 1 && left.some(word => word.length > 1));

function shortFormsOf(words) {
  const once = words.length > MOST_WORDS ? [] : shortenedOnce(words);
  return [...once, ...once.flatMap(shortenedOnce)].map(inAnyOrder);
}

/** Gives the function that finds the people filed under any of some keys. */
function fileBy(people, keysOf) {
  const filed = new Map();
  people.forEach(person =>
    new Set(keysOf(wordsOf(person.name))).forEach(key => {
      if (!filed.has(key)) filed.set(key, []);
      filed.get(key).push(person);
    }),
  );
  return keys => keys.flatMap(key => filed.get(key) ?? []);
}

/**
 * Gives a function from a name to its key, which is the same whatever the order of the
 * words, the spacing or the form of a character. Only keys of one keyer can be compared.
 */
export function nameKeyer() {
  const keys = new Map();
  return name => {
    const spellings = spellingsOf(wordsOf(name));
    const key = keys.get(spellings.find(one => keys.has(one))) ?? spellings[0];
    spellings.filter(one => !keys.has(one)).forEach(one => keys.set(one, key));
    return key;
  };
}

export function isSameName(name, other) {
  const keyOf = nameKeyer();
  return keyOf(name) === keyOf(other);
}

/**
 * Gives a function from a name to those of these people who have the `same` one, and the
 * others who are `alike`: they may be that person, but for a middle name or an initial.
 */
export function nameFinder(people) {
  const spelt = fileBy(people, spellingsOf);
  const shortenedTo = fileBy(people, shortFormsOf);
  return name => {
    const words = wordsOf(name);
    const same = new Set(spelt(spellingsOf(words)));
    const alike = new Set([
      ...shortenedTo([inAnyOrder(words)]),
      ...spelt(shortFormsOf(words)),
    ]);
    return { same: [...same], alike: [...alike].filter(one => !same.has(one)) };
  };
}

/** Those of these people whom a name may mean, the surest first. */
export function mayBeNamed(people, name) {
  const { same, alike } = nameFinder(people)(name);
  return [...same, ...alike];
}

export function searchEntryOf({ name, kana }) {
  const names = [name, kana ?? ''].map(wordsOf);
  return {
    wholes: names.map(words => words.join('')),
    turns: names.flatMap(turnsOf),
    form: inAnyOrder(names[0]),
  };
}

/** Gives a function from what was typed in a search box to the people whom it finds. */
export function nameSearcher(people, entryOf = searchEntryOf) {
  const entries = people.map(entryOf);
  return typed => {
    const words = wordsOf(typed);
    const wanted = turnsOf(words);
    const shortForms = new Set(shortFormsOf(words));
    return people.filter((_, i) => {
      const { wholes, turns, form } = entries[i];
      return (
        shortForms.has(form) ||
        wanted.some(text => wholes.some(whole => whole.includes(text))) ||
        words.every(word => turns.some(turn => turn.startsWith(word)))
      );
    });
  };
}

/** Gives a function that tells whether a text has this name, with or without its middle words. */
export function nameSpotter(name) {
  const words = wordsOf(name);
  const ends = words.filter((_, i) => i === 0 || i === words.length - 1);
  const wanted = [words, ends].flatMap(turnsOf);
  return text => {
    const run = wordsOf(text).join('');
    return wanted.some(spelling => run.includes(spelling));
  };
}

/** Kana as a dictionary first files them: unvoiced, full-sized, and with ー as its vowel. */
function asFiled(word) {
  const plain = word
    .normalize('NFD')
    .replace(VOICING, '')
    .replace(SMALL_KANA, kana => String.fromCharCode(kana.charCodeAt(0) + 1));
  const options = { passRomaji: true };
  return toHiragana(toKatakana(plain, options), options);
}

/** Compared by code point, these give alphabetical and 五十音 order, word by word. */
export function sortKeyOf({ name, kana }) {
  const words = wordsOf(kana ?? name);
  return `${words.map(asFiled).join(' ')}\t${words.join(' ')}`;
}
