import { readRoster } from '../rules/roster/reading.js';
import { encodingSample } from '../rules/tables/names.js';
import { readSpreadsheet } from './spreadsheet.js';

export async function readRosterFile(bytes, options) {
  const { sheets, encoding } = await readSpreadsheet(bytes, options.encoding);
  const roster = readRoster(sheets, options);
  const names = [
    ...roster.otherNames,
    ...roster.people.map(({ name }) => name),
    ...roster.people.flatMap(({ kana }) => kana ?? []),
  ];
  return {
    ...roster,
    ...(encoding && { encoding, encodingSample: encodingSample(names) }),
  };
}
