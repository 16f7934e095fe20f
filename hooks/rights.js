import { useRoute } from '@react-navigation/native';
import { useMe } from './account.js';
import { useCommitteeOptions } from './committees.js';

/** Whether the member may do this throughout the club, and not only as a chair. */
export const useCanClubWide = verb =>
  useMe()?.canClubWide?.includes(verb) ?? false;

/** The ids of the committees that the member runs. */
export const useChairOf = () => useMe()?.chairOf ?? [];

/** Options for `Choices`: whom the member may address. Null is the whole club. */
export function useAudienceOptions(verb) {
  const clubWide = useCanClubWide(verb);
  const chairOf = useChairOf();
  return useCommitteeOptions().filter(
    ({ value }) => clubWide || chairOf.includes(value),
  );
}

/** The `committeeId` that a new form starts with: for a chair, the one they came from. */
export function useFirstAudience(verb) {
  const clubWide = useCanClubWide(verb);
  const chairOf = useChairOf();
  const asked = useRoute().params?.committeeId;
  if (clubWide) return null;
  return chairOf.includes(asked) ? asked : chairOf[0];
}
