import { useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { selectMember } from '../redux/clubsSlice.js';
import { watchWorks, worksUnderWay } from '../services/worksUnderWay.js';

/** This member's uploads, imports, downloads and prints that are taking a while. */
export function useWorksUnderWay() {
  const id = useSelector(state => selectMember(state)?.id);
  return useSyncExternalStore(watchWorks, worksUnderWay).filter(
    ({ memberId }) => memberId === id,
  );
}
