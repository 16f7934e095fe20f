import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { callLinks } from '../common/contactLinks.js';
import { useAsk } from './dialog.js';
import { useOpenLink } from './openLink.js';
import { useWords } from './words.js';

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
