import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';

/** Hands an address to whichever app takes it, and says so if none does. */
export const useOpenLink = failed =>
  useMutation({
    mutationFn: url => Linking.openURL(url),
    meta: { failed, changesNothing: true },
  }).mutate;
