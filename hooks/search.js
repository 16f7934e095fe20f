import { useEffect, useMemo, useState } from 'react';
import { nameSearcher, searchEntryOf } from '../common/names.js';
import { useToldApart } from './namesakes.js';

const AFTER_DRAWING_MS = 200;
// Few enough that a tap does not wait.
const NAMES_AT_ONCE = 40;

// Folding a name is slow, and every screen lists the same people.
const entries = new Map();

function entryOf(person) {
  const key = `${person.name}\t${person.kana ?? ''}`;
  if (!entries.has(key)) entries.set(key, searchEntryOf(person));
  return entries.get(key);
}

function foldAhead(people) {
  let timer;
  function foldFrom(start) {
    const end = start + NAMES_AT_ONCE;
    people.slice(start, end).forEach(entryOf);
    if (end < people.length) timer = setTimeout(() => foldFrom(end));
  }
  timer = setTimeout(() => foldFrom(0), AFTER_DRAWING_MS);
  return () => clearTimeout(timer);
}

/**
 * `[found, search, typed]`: the people whose name or kana holds what was searched for,
 * with namesakes told apart.
 */
export function useNameSearch(listed) {
  const people = useToldApart(listed);
  const [typed, search] = useState('');
  useEffect(() => (people ? foldAhead(people) : undefined), [people]);
  const found = useMemo(
    () => (people && typed ? nameSearcher(people, entryOf)(typed) : people),
    [people, typed],
  );
  return [found, search, typed];
}
