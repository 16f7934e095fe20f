import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { backedOut } from '../api/ApiError.js';
import { previewEdit } from '../api/events.js';

/**
 * `write(id, body)` calls `save`. For "this and following", or `always`, it first makes
 * what `look` answers `shown`, and waits for its `agree(more)` or `back()`. If saving
 * would by then do anything else, it starts over with a new preview.
 */
export function usePreviewed(look, save, { always } = {}) {
  const [shown, setShown] = useState(null);

  async function write(id, body, outdated = false) {
    if (!always && body.scope !== 'following') return save(id, body);

    const preview = await look(id, body);
    const agreed = await new Promise((resolve, reject) => {
      setShown({
        body,
        preview,
        outdated,
        agree: more => resolve({ ...body, digest: preview.digest, ...more }),
        back: () => reject(backedOut()),
      });
    }).finally(() => setShown(null));

    return save(id, agreed).catch(error => {
      if (error.code !== 'previewOutdated') throw error;
      return write(id, agreed, true);
    });
  }

  return { write, shown };
}

/** The ticks in an edit's preview. The server says what each set of them comes to. */
export function useTicks(id, shown) {
  const [settled, setSettled] = useState({
    ticks: shown.body.ticks ?? [],
    preview: shown.preview,
  });
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: ticks => previewEdit(id, { ...shown.body, ticks }),
    meta: { quiet: true, changesNothing: true },
  });

  return {
    preview: settled.preview,
    ticks: isPending ? variables : settled.ticks,
    // Of several calls under way, only the last one's `onSuccess` runs.
    setTicks: ticks =>
      mutate(ticks, { onSuccess: preview => setSettled({ ticks, preview }) }),
    isPending,
    error,
  };
}
