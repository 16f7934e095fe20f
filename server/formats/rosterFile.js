import { Refusal } from '../../common/Refusal.js';
import { readRoster } from '../rules/roster/reading.js';
import { readCsv } from './csv.js';
import { readXlsx } from './readXlsx.js';

const ZIP = 'PK\x03\x04';

// What people choose by mistake, by how each starts.
const MISTAKES = [
  ['%PDF', 'rosterIsPdf'],
  ['\xd0\xcf\x11\xe0', 'rosterIsXls'],
  ['\x89PNG', 'rosterUnreadable'],
  ['\xff\xd8\xff', 'rosterUnreadable'],
];

/** The roster in a CSV or xlsx file, whatever its name says that it is. */
export async function readRosterFile(bytes, options) {
  const start = bytes.toString('latin1', 0, 4);
  const [, mistake] = MISTAKES.find(([mark]) => start.startsWith(mark)) ?? [];
  if (mistake) throw new Refusal(mistake);
  const { sheets, encoding } =
    start === ZIP ? await readXlsx(bytes) : readCsv(bytes, options.encoding);
  return { ...readRoster(sheets, options), encoding };
}
