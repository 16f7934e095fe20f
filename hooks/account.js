import { useMutation, useQuery } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';
import { platform } from '../platform/current.js';
import { clubLeft, selectClub, selectMember } from '../redux/clubsSlice.js';
import { languageChosen } from '../redux/preferencesSlice.js';
import { registerDevice, savePreferences } from '../services/me.js';
import { enterClub, signOut, startSignIn } from '../services/signIn.js';

export const useClub = () => useSelector(selectClub);
export const useMe = () => useSelector(selectMember);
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

export const useSignOut = () => useMutation({ mutationFn: signOut });

export function useLeaveClub() {
  const dispatch = useDispatch();
  return () => dispatch(clubLeft());
}

export function useSavePreferences() {
  const club = useClub();
  return useMutation({
    mutationFn: preferences => savePreferences(club.code, preferences),
    meta: { done: 'general.saved' },
  });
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

export function useDeviceRegistration() {
  const { isDemo } = useClub();
  const { id } = useMe();
  useQuery({
    queryKey: ['device'],
    queryFn: () => registerDevice(id),
    enabled: Boolean(platform.pushGateway) && !isDemo,
    staleTime: 'static',
  });
}
