import { foldName } from '../../../common/nameFolding.js';
import { limits } from '../../../common/limits.js';
import { isGarbled, oneLine } from '../tables/cells.js';
import { columnsFor } from './columns.js';
import { limitClubFields } from './limits.js';

/** Names columns after their headings, with a number for one that has none of its own. */
function fieldNamer() {
  const taken = new Set();
  return ({ heading, index }) => {
    const plain = oneLine(heading.slice(0, limits.name)).toWellFormed();
    const name =
      plain && !isGarbled(plain) && !taken.has(foldName(plain))
        ? plain
        : `${isGarbled(plain) ? '' : plain} #${index + 1}`.trim();
    taken.add(foldName(name));
    return name;
  };
}

/**
 * The columns, with the name of the club's own field that each is `keptAs`, if any. A spare
 * one is kept if the club has such a field already, or with `keepColumns` while there is room.
 */
export function withKeptColumns(columns, { clubFieldNames, keepColumns }) {
  const known = new Map(clubFieldNames.map(name => [foldName(name), name]));
  const all = new Set(clubFieldNames);
  const nameOf = fieldNamer();
  // A member has one address and one phone, so a further column of either is spare too.
  const further = ['email', 'phone'].flatMap(field =>
    columnsFor(columns, field).slice(1),
  );
  const isSpare = column =>
    further.includes(column) ||
    (column.field === 'ignored' && !column.isChosen && !column.countsRows);

  return columns.map(column => {
    const { field, heading, values } = column;
    if (field !== 'clubField' && !isSpare(column)) return column;
    const name = nameOf(column);
    const hasRoom = all.size < limits.clubFields;
    const isWanted =
      field === 'clubField' ||
      (keepColumns && hasRoom && heading && values.length > 0);
    const keptAs = known.get(foldName(name)) ?? (isWanted ? name : undefined);
    if (keptAs) limitClubFields(all.add(keptAs).size);
    return keptAs && field === 'ignored'
      ? { ...column, keptAs, field: 'clubField' }
      : { ...column, keptAs };
  });
}
