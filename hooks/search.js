import { useMemo, useState } from 'react';
import { nameSearcher } from '../common/names.js';
import { useToldApart } from './namesakes.js';

/**
 * `[found, search]`: the people whose name or kana holds what was searched for,
 * with namesakes told apart.
 */
export function useNameSearch(listed) {
  const people = useToldApart(listed);
  const [typed, search] = useState('');
  const find = useMemo(() => people && nameSearcher(people), [people]);
  const found = useMemo(() => find?.(typed), [find, typed]);
  return [found, search];
}
