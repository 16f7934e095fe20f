import { platform } from '../platform/current.js';
import { parseStored } from '../utils/json.js';

/** A short list in secure storage. */
export const secretList = key => ({
  read: async () => parseStored(await platform.secrets.read(key)) ?? [],
  write: list => platform.secrets.write(key, JSON.stringify(list)),
});
