import { mostly, oneLine } from '../tables/cells.js';
import { joinName } from '../tables/names.js';
import { hasLetters, isLabel, nameFieldOf } from './labels.js';
import { usualMeaning } from './marks.js';

export const couldBeName = cell =>
  hasLetters(cell) &&
  !cell.includes('@') &&
  !usualMeaning(cell) &&
  !isLabel(cell);

const valuesIn = (body, column) =>
  [...new Set(body.map(cells => cells[column]))].filter(Boolean);

/** Where each part of a name is: by its heading, or else wherever the most names are. */
function findParts(body, columns, headingsOf) {
  const candidates = columns
    .map(column => ({
      column,
      field: headingsOf(column).map(nameFieldOf).find(Boolean),
      names: valuesIn(body, column).filter(couldBeName).length,
    }))
    .filter(({ names }) => names > 0);
  const headed = wanted =>
    candidates.find(({ field }) => field === wanted)?.column;
  const [family, given, middle, name] = [
    'familyName',
    'givenName',
    'middleName',
    'name',
  ].map(headed);

  if (family !== undefined && given !== undefined)
    return { family, given, middle };
  const [fullest] = candidates.toSorted((a, b) => b.names - a.names);
  return fullest && { family: name ?? fullest.column };
}

/**
 * Each list of names among these `columns`, as its first `column` and `nameIn(cells)`.
 * A book may list its people again for each month, and not in the same order.
 */
export function findNameLists(body, columns, headingsOf) {
  const parts = findParts(body, columns, headingsOf);
  if (!parts) return [];
  const names = new Set(valuesIn(body, parts.family).filter(couldBeName));
  const repeats = column =>
    mostly(valuesIn(body, column).filter(couldBeName), cell =>
      names.has(cell),
    ) ||
    headingsOf(column).some(
      cell => nameFieldOf(cell) && headingsOf(parts.family).includes(cell),
    );

  return columns
    .filter(column => column !== parts.given && repeats(column))
    .map(column => ({
      column,
      nameIn(cells) {
        const part = which => cells[parts[which] + column - parts.family] ?? '';
        return oneLine(
          joinName({
            family: part('family'),
            given: part('given'),
            middle: part('middle'),
          }),
        );
      },
    }));
}
