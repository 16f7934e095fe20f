import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { Refusal } from '../../common/Refusal.js';
import { countingCells, inBatches } from './batches.js';

// What a spreadsheet would run as a formula, or rob of its leading zero, is
// written behind an apostrophe. So is text that only looks guarded already.
const NEEDS_GUARD = /^'*([=+\-@\t\r＝＋－＠]|0\d+$)/;

// Without it, Excel reads UTF-8 as the computer's own code page.
const BYTE_ORDER_MARK = '\ufeff';

const linesOf = rows =>
  Buffer.from(`${Papa.unparse(rows, { escapeFormulae: NEEDS_GUARD })}\r\n`);

/** CSV has no sheets, so each further one follows under its name. */
export function* csvChunks(sheets, onProgress) {
  const count = countingCells(sheets, onProgress);
  yield Buffer.from(BYTE_ORDER_MARK);
  for (const [i, { name, rows }] of sheets.entries()) {
    if (i > 0) yield linesOf([[], [name]]);
    for (const [batch] of inBatches(rows)) {
      yield linesOf(batch);
      count(batch);
    }
  }
}

/** Undoes our guard, and the ="0123" that other systems write to the same end. */
const unguard = cell =>
  cell.startsWith("'") && NEEDS_GUARD.test(cell)
    ? cell.slice(1)
    : cell.replace(/^="(.*)"$/, '$1');

const DELIMITERS = ['\t', ';', ',', '|'];

/** The one that splits the most lines. Titles and blank lines mislead Papa's own guess. */
function delimiterOf(text) {
  const counts = DELIMITERS.map(
    delimiter =>
      Papa.parse(text.slice(0, 50_000), { delimiter }).data.filter(
        row => row.length > 1,
      ).length,
  );
  return DELIMITERS[counts.indexOf(Math.max(...counts))];
}

export function readCsv(bytes, chosenEncoding) {
  const encoding = chosenEncoding ?? chardet.detect(bytes);
  if (!iconv.encodingExists(encoding))
    throw new Refusal('rosterEncoding', { encoding });

  const text = iconv
    .decode(bytes, encoding)
    .replace(/\r\n?/g, '\n')
    // Papa sees a quote only at the very start of a cell.
    .replace(/([,;]) +"(?!"[^,;\n])/g, '$1"');
  const {
    data,
    errors: [error],
  } = Papa.parse(text, { delimiter: delimiterOf(text), transform: unguard });
  if (error) throw new Refusal('rosterQuote', { line: error.row + 1 });
  return { encoding, sheets: [{ rows: data, merges: [] }] };
}
