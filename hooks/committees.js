import { getCommittees } from '../services/committees.js';
import { itemsOf, useRead } from './read.js';

export const useCommittees = () =>
  useRead({
    queryKey: ['committees'],
    queryFn: getCommittees,
    select: itemsOf,
  });
