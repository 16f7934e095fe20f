import { fetchPrint } from '../api/prints.js';
import { platform } from '../platform/current.js';
import { selectMember } from '../redux/clubsSlice.js';
import { store } from '../redux/store.js';
import { asLongWork } from './longWork.js';

const readerId = () => selectMember(store.getState())?.id;

/** Resolves to nothing, so that no cache holds the page. */
export async function printPage(path) {
  const askedBy = readerId();
  const html = await asLongWork({}, ({ signal, headers, onReceived }) =>
    fetchPrint(path, {
      signal,
      headers,
      onDownloadProgress: ({ progress }) => onReceived(progress),
    }),
  );
  // On a slow line, they may have signed out since.
  if (readerId() === askedBy) await platform.print(html);
}
