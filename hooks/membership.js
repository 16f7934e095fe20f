import { useMutation } from '@tanstack/react-query';
import {
  correctPeriods,
  markNeverMember,
  previewNeverMember,
  previewPeriods,
} from '../api/members.js';
import { describeAmendment } from '../utils/membership.js';
import { useAskFirst, useConfirmFirst } from './dialog.js';
import { useWords } from './words.js';

/** Saves periods. Where closed sheets disagree with them, it asks whether those follow. */
export function useCorrectPeriods(id, periods) {
  const words = useWords();
  const { t } = words;
  const ask = useAskFirst();

  async function correct(changes) {
    const edit = changes.periods ? changes : { periods, was: { periods } };
    const effect = await previewPeriods(id, { ...edit, amendSheets: true });
    const amendSheets =
      effect.meetings.length > 0 &&
      (await ask({
        title: t('membership.amendQuestion'),
        message: describeAmendment(words, effect),
        choices: [
          { value: true, label: t('membership.amend'), look: 'warning' },
          { value: false, label: t('membership.keepSheets') },
        ],
      }));
    return correctPeriods(id, { ...edit, amendSheets });
  }
  return useMutation({ mutationFn: correct, meta: { done: 'general.saved' } });
}

/** Makes someone staff from their first day, once its effect is seen and agreed to. */
export function useMarkNeverMember({ id, name }) {
  const words = useWords();
  const { t } = words;
  const confirm = useConfirmFirst();

  async function mark() {
    const effect = describeAmendment(words, await previewNeverMember(id));
    await confirm({
      title: t('membership.neverQuestion', { name }),
      message: `${t('membership.neverMessage')}\n\n${effect}`,
      action: t('membership.neverAction'),
    });
    return markNeverMember(id);
  }
  return useMutation({ mutationFn: mark, meta: { done: 'general.saved' } });
}
