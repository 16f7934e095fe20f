import { getTodo } from '../api/attendance.js';
import { getClubSettings } from '../api/club.js';
import { useCan, useClub, useMe } from './account.js';
import { useRead } from './read.js';

// Mail is refused a moment after the save that sent it, with its screen still open.
const MAIL_CHECK_MS = 10_000;

/** The club, with as much of the way to its secretariat as this reader may know. */
export function useOffice() {
  const club = useClub();
  const signedIn = Boolean(useMe());
  const { data } = useRead({
    queryKey: ['club'],
    queryFn: getClubSettings,
    enabled: signedIn,
  });
  return { ...club, ...(signedIn && data) };
}

export const useMailHeldSince = () =>
  useRead({
    queryKey: ['todo'],
    queryFn: getTodo,
    enabled: useCan('club.manage'),
    refetchInterval: MAIL_CHECK_MS,
  }).data?.mailHeldSince;
