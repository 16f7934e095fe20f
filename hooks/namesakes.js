import { useMemo } from 'react';
import { tellApart } from '../common/namesakes.js';
import { getNamesakes } from '../api/members.js';
import { itemsOf, useRead } from './read.js';
import { useWords } from './words.js';

/** These people, with names that tell the club's namesakes apart. */
export function useToldApart(people) {
  const words = useWords();
  const { data: namesakes } = useRead({
    queryKey: ['namesakes'],
    queryFn: getNamesakes,
    select: itemsOf,
  });
  return useMemo(
    () =>
      people && namesakes?.length
        ? tellApart(words, namesakes, people)
        : people,
    [words, namesakes, people],
  );
}

export const useDistinctName = person => useToldApart([person])[0].name;
