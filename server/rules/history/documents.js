import { pick } from '../../../common/pick.js';
import { placeOf } from '../../../common/schemas/documents.js';

const factsOf = document =>
  document &&
  pick({ ...document, committeeId: null, ...placeOf(document) }, [
    'title',
    'category',
    'fileName',
    'audience',
    'committeeId',
    'eventId',
  ]);

/** The entry of what was done to a document, given as it was `before`, `after` or both. */
export function documentEntry(action, { before, after }) {
  const { title, eventId } = after ?? before;
  return {
    action,
    eventId: eventId ?? before?.eventId,
    about: { title },
    before: factsOf(before),
    after: factsOf(after),
  };
}
