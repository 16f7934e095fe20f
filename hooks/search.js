import { useMemo, useState } from 'react';
import { foldName } from '../common/folding.js';

/** `[found, search]`: the people whose name or kana holds what was searched for. */
export function useNameSearch(people) {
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
