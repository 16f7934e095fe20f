import Papa from 'papaparse';

// What a spreadsheet would run as a formula, or rob of its leading zero, is
// written behind an apostrophe. So is text that only looks guarded already.
const NEEDS_GUARD = /^'*([=+\-@\t\r＝＋－＠]|0\d+$)/;

// Without it, Excel reads UTF-8 as the computer's own code page.
const BYTE_ORDER_MARK = '\ufeff';

/** CSV has no sheets, so each further one follows under its name. */
export function writeCsv([first, ...others]) {
  const text = Papa.unparse(
    [
      ...first.rows,
      ...others.flatMap(({ name, rows }) => [[], [name], ...rows]),
    ],
    { escapeFormulae: NEEDS_GUARD },
  );
  return Buffer.from(`${BYTE_ORDER_MARK}${text}\r\n`);
}
