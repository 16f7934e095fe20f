import AsyncStorage from '@react-native-async-storage/async-storage';
import { parseStored } from '../utils/json.js';

const nameOf = (root, { clubCode, key }) => `${root}.${clubCode}.${key}`;

const namesUnder = async root =>
  (await AsyncStorage.getAllKeys()).filter(name => name.startsWith(`${root}.`));

// Two lines of JSON, so that the large one is not escaped a second time.
const toRow = ({ json, ...about }) => `${JSON.stringify(about)}\n${json}`;

function fromRow(row) {
  const [head, json] = row.split('\n');
  const about = parseStored(head);
  return about && { ...about, json };
}

const stored = new WeakSet();
let lastWrite = Promise.resolve();

async function write(root, { reads, ...rest }) {
  const unwanted = new Set(await namesUnder(root));
  // Another tab may have removed a row that this one had stored.
  const due = reads.filter(
    read => !(unwanted.delete(nameOf(root, read)) && stored.has(read)),
  );
  if (unwanted.size > 0) await AsyncStorage.multiRemove([...unwanted]);
  await AsyncStorage.multiSet([
    [root, JSON.stringify(rest)],
    ...due.map(read => [nameOf(root, read), toRow(read)]),
  ]);
  due.forEach(read => stored.add(read));
}

/**
 * redux-persist's storage for the saved reads. As one row, a large club's roster
 * would be written again after every reply, and hold up the next tap.
 */
export const rowPerRead = {
  async getItem(root) {
    const [[, rest], ...rows] = await AsyncStorage.multiGet([
      root,
      ...(await namesUnder(root)),
    ]);
    const reads = rows
      .flatMap(([, row]) => (row && fromRow(row)) || [])
      .sort((one, other) => other.savedAt - one.savedAt);
    reads.forEach(read => stored.add(read));
    return rest && { ...JSON.parse(rest), reads };
  },
  setItem(root, state) {
    // In turn, or a sign-out would miss the rows that were still on their way.
    lastWrite = lastWrite.catch(() => {}).then(() => write(root, state));
    return lastWrite;
  },
};
