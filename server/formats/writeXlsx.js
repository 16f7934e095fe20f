import { Zip, ZipDeflate } from 'fflate';
import { countingCells, inBatches } from './batches.js';
import {
  DECLARATION,
  escaped,
  fixedParts,
  styles,
  worksheetPath,
  XMLNS,
} from './xlsxParts.js';

// Written a few rows at a time. The libraries that can set a sheet up for printing hold
// all of it at once, which for a million cells takes a gigabyte.

// In characters.
const NARROWEST = 6;
const WIDEST = 40;
const PORTRAIT_PAGE = 80;
// With its type shrunk to about 8 points.
const LANDSCAPE_PAGE = 170;

// Japanese characters are twice as wide as Latin ones.
const widthOf = value =>
  String(value ?? '').replace(/[\u2e80-\uff60]/g, '__').length;

const columnWidths = rows =>
  rows[0].map((_, column) =>
    rows.reduce(
      (width, row) =>
        Math.min(Math.max(width, widthOf(row[column]) + 2), WIDEST),
      NARROWEST,
    ),
  );

const lettersOf = column =>
  (column < 26 ? '' : lettersOf(Math.floor(column / 26) - 1)) +
  String.fromCharCode(65 + (column % 26));

/** `texts` gathers the workbook's texts, each with its place among them. */
function rowOf(values, line, texts) {
  const cells = values.map((value, column) => {
    const isText = value && typeof value === 'string';
    const kind = isText ? 'text' : 'figure';
    const start = `<c r="${lettersOf(column)}${line}" s="${styles[line === 1 ? 'heading' : kind]}"`;
    if (typeof value === 'number') return `${start}><v>${value}</v></c>`;
    if (!isText) return `${start}/>`;
    if (!texts.has(value)) texts.set(value, texts.size);
    return `${start} t="s"><v>${texts.get(value)}</v></c>`;
  });
  return `<row r="${line}">${cells.join('')}</row>`;
}

// A printed heading holds 255 characters, and "&" starts a code in it.
const printable = title =>
  title.slice(0, 120).toWellFormed().replaceAll('&', '&&');

/** Its first row and column stay in view, and it prints as many A4 pages wide as keep it readable. */
function* worksheetOf({ name, title = name, rows }, texts, count) {
  const widths = columnWidths(rows);
  const across = widths.reduce((sum, width) => sum + width, 0);
  const isWide = across > PORTRAIT_PAGE;
  const columns = widths.map(
    (width, i) =>
      `<col min="${i + 1}" max="${i + 1}" width="${width}" customWidth="1"/>`,
  );
  yield `<worksheet ${XMLNS}><sheetPr><pageSetUpPr fitToPage="1"/></sheetPr><sheetViews><sheetView workbookViewId="0"><pane xSplit="1" ySplit="1" topLeftCell="B2" activePane="bottomRight" state="frozen"/></sheetView></sheetViews><cols>${columns.join('')}</cols><sheetData>`;
  for (const [batch, from] of inBatches(rows)) {
    yield batch.map((row, i) => rowOf(row, from + i + 1, texts)).join('');
    count(batch);
  }
  yield `</sheetData><pageMargins left="0.7" right="0.7" top="0.75" bottom="0.75" header="0.3" footer="0.3"/><pageSetup paperSize="9" orientation="${isWide ? 'landscape' : 'portrait'}" fitToWidth="${Math.ceil(across / LANDSCAPE_PAGE)}" fitToHeight="0"/><headerFooter><oddHeader>${escaped(`&L${printable(title)}&R&P / &N`)}</oddHeader></headerFooter></worksheet>`;
}

function* sharedStringsOf(texts) {
  yield `<sst ${XMLNS}>`;
  for (const text of texts.keys())
    yield `<si><t xml:space="preserve">${escaped(text)}</t></si>`;
  yield '</sst>';
}

/** A workbook of `sheets`, as pieces of its bytes. */
export function* xlsxChunks(sheets, onProgress) {
  const ready = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });
  function* add(path, pieces) {
    const part = new ZipDeflate(path, { level: 3 });
    zip.add(part);
    part.push(Buffer.from(DECLARATION));
    for (const piece of pieces) {
      part.push(Buffer.from(piece));
      yield* ready.splice(0);
    }
    part.push(new Uint8Array(), true);
  }

  const fixed = fixedParts(sheets.map(({ name }) => name));
  for (const [path, xml] of Object.entries(fixed)) yield* add(path, [xml]);
  const texts = new Map();
  const count = countingCells(sheets, onProgress);
  for (const [i, sheet] of sheets.entries())
    yield* add(`xl/${worksheetPath(i)}`, worksheetOf(sheet, texts, count));
  yield* add('xl/sharedStrings.xml', sharedStringsOf(texts));
  zip.end();
  yield* ready;
}
