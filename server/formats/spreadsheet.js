import { Refusal } from '../../common/Refusal.js';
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

/**
 * A CSV or xlsx file, whatever its name says that it is, as `{sheets, encoding?}`.
 * A sheet has `rows` of text, the ranges of its `merges` and, in a workbook, a `name`.
 */
export async function readSpreadsheet(bytes, encoding) {
  const start = bytes.toString('latin1', 0, 4);
  const [, mistake] = MISTAKES.find(([mark]) => start.startsWith(mark)) ?? [];
  if (mistake) throw new Refusal(mistake);
  return start === ZIP ? readXlsx(bytes) : readCsv(bytes, encoding);
}
