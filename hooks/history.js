import { useMemo } from 'react';
import { getChanges } from '../api/history.js';
import { useToldApart } from './namesakes.js';
import { usePages } from './read.js';

/** The club's history, or what has this `memberId` or `eventId`, or is `partOf` an entry. */
export const useChanges = filter =>
  usePages({
    queryKey: ['changes', filter],
    getPage: after => getChanges({ ...filter, after }),
    // A copy on the device would outlast a person's erasure.
    gcTime: 0,
  });

const namedIn = (entries = []) =>
  entries.flatMap(({ named, parts }) => [...named, ...namedIn(parts)]);

/** All that these entries name, with namesakes told apart. */
export const useNamed = entries =>
  useToldApart(useMemo(() => namedIn(entries), [entries]));
