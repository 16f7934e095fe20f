import equal from 'fast-deep-equal';
import { useDeferredValue, useMemo, useState } from 'react';
import { useFromDoor } from './door.js';
import { useNameSearch } from './search.js';

const namesOf = people =>
  people?.map(({ memberId, name, kana }) => [memberId, name, kana]);

const haveSameNames = (some, others) =>
  some === others || equal(namesOf(some), namesOf(others));

/**
 * The names on the grid. `narrow(ids)` keeps to those people even once they have arrived,
 * so that no name moves under a finger. A search looks through everyone.
 */
export function useDoorNames(eventId) {
  const everyone = useFromDoor(eventId, door => door.people, haveSameNames);
  const [found, search, typed] = useNameSearch(everyone);
  const isNewSearch = useDeferredValue(typed) !== typed;
  const [only, narrow] = useState(null);
  const names = useMemo(() => {
    if (!only || found?.length !== everyone?.length) return found;
    const wanted = new Set(only);
    return found?.filter(({ memberId }) => wanted.has(memberId));
  }, [everyone, found, only]);
  return { names, isNewSearch, search, only, narrow };
}
