import { Refusal } from '../../common/Refusal.js';
import { readCsv } from './csv.js';
import { readXlsx } from './xlsx.js';

const ZIP = 'PK\x03\x04';

// What people choose by mistake, by how each starts.
const MISTAKES = [
  ['%PDF', 'rosterIsPdf'],
  ['\xd0\xcf\x11\xe0', 'rosterIsXls'],
  ['\x89PNG', 'rosterUnreadable'],
  ['\xff\xd8\xff', 'rosterUnreadable'],
];

/**
 * A CSV or xlsx file, whatever its name says, as `{sheets, encoding?}`.
 * A sheet is `{name?, rows}`, and every cell is text.
 */
export async function readWorkbook(bytes, encoding) {
  const start = bytes.toString('latin1', 0, 4);
  const [, mistake] = MISTAKES.find(([mark]) => start.startsWith(mark)) ?? [];
  if (mistake) throw new Refusal(mistake);
  return start === ZIP ? readXlsx(bytes) : readCsv(bytes, encoding);
}
