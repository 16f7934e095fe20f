import { useMutation, useMutationState } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectClub,
  selectMember,
  selectMemberships,
} from '../redux/clubsSlice.js';
import { languageChosen } from '../redux/preferencesSlice.js';
import { savePreferences } from '../services/me.js';
import { enterClub, startSignIn } from '../services/signIn.js';
import { signOut } from '../services/signOut.js';

export const useClub = () => useSelector(selectClub);
export const useMe = () => useSelector(selectMember);
export const useMemberships = () => useSelector(selectMemberships);
export const useIsSecretariat = () =>
  useSelector(state => selectMember(state)?.role === 'secretariat');

export const useEnterClub = () =>
  useMutation({
    mutationFn: enterClub,
    meta: { failed: 'general.unreachable' },
  });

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

/** A member's language is kept on the server, since their mail follows it too. */
export function useChooseLanguage() {
  const dispatch = useDispatch();
  const club = useClub();
  const me = useMe();
  const { mutate: save } = useSavePreferences();
  return language => {
    dispatch(languageChosen(language));
    if (me && !club.isDemo) save({ language });
  };
}
