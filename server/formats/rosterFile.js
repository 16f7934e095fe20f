import { readRoster } from '../rules/roster/reading.js';
import { readSpreadsheet } from './spreadsheet.js';

export async function readRosterFile(bytes, options) {
  const { sheets, encoding } = await readSpreadsheet(bytes, options.encoding);
  return { ...readRoster(sheets, options), encoding };
}
