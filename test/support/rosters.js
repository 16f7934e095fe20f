import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import writeExcelFile from 'write-excel-file/node';
import { readRosterFile } from '../../server/formats/rosterFile.js';

const samplePath = language =>
  fileURLToPath(new URL(`../fixtures/roster-${language}.csv`, import.meta.url));

export const sampleRoster = language =>
  readFileSync(samplePath(language), 'utf8');

/** The body of `POST /members/import`. */
export function rosterForm(content, fields = {}) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([content]), 'roster');
  return form;
}

export const previewRoster = (caller, content, fields) =>
  caller.post('/members/import', rosterForm(content, fields));

export const importRoster = (caller, content, fields) =>
  previewRoster(caller, content, { ...fields, commit: true });

/** Imports a file, answering each doubt as `choose` says: by default, as is suggested. */
export async function importAnswering(
  caller,
  content,
  { choose = doubt => doubt.suggested, ...fields } = {},
) {
  const { doubts } = await previewRoster(caller, content, fields);
  const answers = JSON.stringify(
    Object.fromEntries(doubts.map(doubt => [doubt.key, choose(doubt)])),
  );
  return importRoster(caller, content, { ...fields, answers });
}

/** A file as it is read for an empty club, on the test clock's first day. */
export const readRoster = (content, options) =>
  readRosterFile(Buffer.from(content), {
    committeeNames: [],
    clubFieldNames: [],
    answers: {},
    today: '2027-04-05',
    year: 2026,
    startMonth: 7,
    ...options,
  });

/** A workbook of comma-separated lines, where "^" is a cell merged into the one above. */
export function mergedWorkbook(lines) {
  const rows = lines.map(line => line.split(','));
  const spanOf = (row, column) =>
    rows[row + 1]?.[column] === '^' ? 1 + spanOf(row + 1, column) : 1;
  return writeExcelFile(
    rows.map((cells, row) =>
      cells.map((value, column) =>
        value === '^' ? null : { value, rowSpan: spanOf(row, column) },
      ),
    ),
  ).toBuffer();
}
