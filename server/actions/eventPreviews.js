import { Refusal } from '../../common/Refusal.js';
import { countNewMessages } from '../queries/storedEvents.js';
import { eventPreview } from '../views/eventPreview.js';

/** What the `edits` that this transaction has just made come to. */
export async function previewOf(db, edits, now) {
  const ids = edits.map(({ before }) => before.id);
  const messages = await countNewMessages(db, ids, now);
  // Whose answers are cleared is decided after the preview, in a question of its own.
  return eventPreview(
    edits,
    messages.filter(({ kind }) => kind !== 'questions'),
  );
}

/** Undoes the transaction unless it came to what the preview of that `digest` said. */
export async function holdToPreview(db, edits, digest, now) {
  const done = await previewOf(db, edits, now);
  if (done.digest !== digest) throw new Refusal('previewOutdated');
}
