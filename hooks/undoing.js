import { useMutation } from '@tanstack/react-query';
import {
  deleteEvent,
  previewDeletion,
  previewReopening,
  previewRestoration,
  reopenEvent,
  restoreEvent,
} from '../api/events.js';
import { describeReopening } from '../utils/undoing.js';
import { useConfirmFirst } from './dialog.js';
import { usePreviewed } from './previews.js';
import { useWords } from './words.js';

const CALLS = {
  restore: [previewRestoration, restoreEvent],
  delete: [previewDeletion, deleteEvent],
};

/** Restores or deletes the meetings of a scope, once what is `shown` has been agreed to. */
export function useUndoEvent(id, verb) {
  const { write, shown } = usePreviewed(...CALLS[verb], { always: true });
  const undo = useMutation({
    mutationFn: scope => write(id, { scope }),
    meta: { done: `undoing.${verb}.done` },
  });
  return { undo, shown };
}

export function useReopenEvent(event) {
  const words = useWords();
  const confirm = useConfirmFirst();

  async function reopen() {
    const preview = await previewReopening(event.id);
    await confirm({
      title: words.t('undoing.reopen.question'),
      message: describeReopening(words, event, preview).join('\n\n'),
      action: words.t('undoing.reopen.action'),
      look: 'solid',
    });
    return reopenEvent(event.id);
  }
  return useMutation({
    mutationFn: reopen,
    meta: { done: 'undoing.reopen.done' },
  });
}
