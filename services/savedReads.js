import { selectRelease } from '../redux/clubsSlice.js';
import {
  readDropped,
  readSaved,
  selectSavedReads,
} from '../redux/savedReadsSlice.js';
import { store } from '../redux/store.js';
import { isGone } from '../utils/failures.js';
import { parseStored } from '../utils/json.js';

// A read that brings no news keeps its object, and most bring none.
const texts = new WeakMap();

function jsonOf(query) {
  const { data } = query.state;
  if (texts.get(query)?.data !== data)
    texts.set(query, { data, json: JSON.stringify(data) });
  return texts.get(query).json;
}

/**
 * Fills a club's query cache from the device, then saves every read but those
 * with a `gcTime` of 0. Returns the function that stops the saving.
 */
export function keepReads(client, clubCode) {
  selectSavedReads(store.getState(), clubCode).forEach(({ key, json }) =>
    // As old as can be: shown at once, and read again.
    client.setQueryData(JSON.parse(key), parseStored(json), { updatedAt: 0 }),
  );

  return client.getQueryCache().subscribe(({ action, query }) => {
    if (query.gcTime === 0) return;
    const read = { clubCode, key: query.queryHash };

    if (action?.type === 'success') {
      const json = jsonOf(query);
      const release = selectRelease(store.getState(), clubCode);
      store.dispatch(
        readSaved({ ...read, json, release, savedAt: Date.now() }),
      );
    } else if (action && isGone(action)) {
      query.setState({ data: undefined });
      store.dispatch(readDropped(read));
    }
  });
}
