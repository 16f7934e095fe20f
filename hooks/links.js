import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { callLinks } from '../common/contactLinks.js';
import { useAsk } from './dialog.js';
import { useWords } from './words.js';

/** Hands an address to whichever app takes it, and says so if none does. */
export const useOpenLink = failed =>
  useMutation({
    mutationFn: url => Linking.openURL(url),
    meta: { failed, changesNothing: true },
  }).mutate;

/** `call({name, phone})` dials someone's number, and asks which if they have several. */
export function useCall() {
  const { t } = useWords();
  const ask = useAsk();
  const open = useOpenLink('tally.cannotCall');
  return async ({ name, phone }) => {
    const choices = callLinks(phone).map(({ text, link }) => ({
      label: text,
      value: link,
    }));
    const link =
      choices.length > 1
        ? await ask({ title: t('tally.call', { name }), choices })
        : choices[0].value;
    if (link) open(link);
  };
}

export const useCopy = done =>
  useMutation({
    async mutationFn(text) {
      if (!(await setStringAsync(text))) throw new Error('Copying was refused');
    },
    meta: { done, failed: 'general.copyFailed', changesNothing: true },
  }).mutate;
