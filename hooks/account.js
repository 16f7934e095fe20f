import { useMutation, useMutationState } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import {
  selectClub,
  selectMember,
  selectMemberships,
  selectVerbs,
} from '../redux/clubsSlice.js';
import { savePreferences } from '../services/account.js';
import { chooseLanguage } from '../services/language.js';
import { enterClub, startSignIn } from '../services/signIn.js';
import { signOut } from '../services/signOut.js';

export const useClub = () => useSelector(selectClub);
export const useMe = () => useSelector(selectMember);
export const useMemberships = () => useSelector(selectMemberships);

/** Whether the member may do this to anything. Each thing says what they `can` do to it. */
export const useCan = verb =>
  useSelector(state => selectVerbs(state).includes(verb));

/**
 * Those of these screens, or ways to them, that need no `verb` or one that the member
 * has, `unless` they also have this other.
 */
export function useAllowed(items) {
  const verbs = useSelector(selectVerbs);
  return items.filter(
    ({ verb, unless }) =>
      (!verb || verbs.includes(verb)) && !verbs.includes(unless),
  );
}

export const useEnterClub = () =>
  useMutation({ mutationFn: enterClub, meta: { quiet: true } });

export const useSignIn = () =>
  useMutation({
    mutationFn: startSignIn,
    meta: { failed: 'errors.signInFailed', changesNothing: true },
  });

export function useSignOut() {
  const club = useClub();
  const { mutate } = useMutation({ mutationFn: signOut });
  return () => mutate(club);
}

const PREFERENCES = 'preferences';

function useSavePreferences() {
  const club = useClub();
  return useMutation({
    mutationFn: preferences => savePreferences(club.code, preferences),
    mutationKey: [PREFERENCES],
    // Quick taps reach the server in their order.
    scope: { id: PREFERENCES },
    meta: { done: 'general.saved' },
  });
}

/** `[preferences, save]`. A change shows at once, and goes back if it is refused. */
export function usePreferences() {
  const { mutate: save } = useSavePreferences();
  const changes = useMutationState({
    filters: { mutationKey: [PREFERENCES], status: 'pending' },
    select: ({ state }) => state.variables,
  });
  return [Object.assign({}, useMe(), ...changes), save];
}

export function useChooseLanguage() {
  const { mutate } = useMutation({
    mutationFn: chooseLanguage,
    scope: { id: PREFERENCES },
  });
  return mutate;
}
