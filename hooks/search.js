import { useMemo, useState } from 'react';
import { foldName } from '../common/folding.js';
import { useToldApart } from './namesakes.js';

/**
 * `[found, search]`: the people whose name or kana holds what was searched for,
 * with namesakes told apart.
 */
export function useNameSearch(listed) {
  const people = useToldApart(listed);
  const [typed, search] = useState('');
  const keys = useMemo(
    () =>
      people?.map(
        ({ name, kana }) => `${foldName(name)} ${foldName(kana ?? '')}`,
      ),
    [people],
  );
  const found = useMemo(() => {
    const wanted = foldName(typed);
    return people?.filter((_, i) => keys[i].includes(wanted));
  }, [people, keys, typed]);
  return [found, search];
}
