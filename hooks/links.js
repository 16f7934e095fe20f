import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

/** Hands an address to whichever app takes it, and says so if none does. */
export const useOpenLink = failed =>
  useMutation({
    mutationFn: url => Linking.openURL(url),
    meta: { failed, changesNothing: true },
  }).mutate;

export const useCopyLink = done =>
  useMutation({
    mutationFn: url => setStringAsync(url),
    meta: { done, changesNothing: true },
  }).mutate;
