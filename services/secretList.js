import { platform } from '../platform/current.js';

/** A short list in secure storage. */
export const secretList = key => ({
  read: async () => JSON.parse(await platform.secrets.read(key)) ?? [],
  write: list => platform.secrets.write(key, JSON.stringify(list)),
});
