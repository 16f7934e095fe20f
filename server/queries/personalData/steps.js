// A step takes a table and its column that refers to a member, and gives a statement.
// Merging is from `$duplicateId` into `$memberId`. The others are about `$memberId`.

/** Gives the kept person those of the duplicate's rows `r` that meet a condition. */
export const move =
  ({ where = 'true', set = [] } = {}) =>
  (table, column) => `
    update ${table} r set ${[`${column} = $memberId`, ...set]}
    where r.club_id = $club and r.${column} = $duplicateId and ${where}`;

/**
 * Where both people have a row for the `same` thing, drops the one of lower `rank`.
 * The kept person's wins a tie.
 */
export const dropWorse =
  ({ same, rank = () => '0' }) =>
  (table, column) => {
    const place = row => `(${rank(row)}, ${row}.${column} = $memberId)`;
    return `
      delete from ${table} worse using ${table} better
      where worse.club_id = $club and ${same('worse')} = ${same('better')}
        and worse.${column} in ($memberId, $duplicateId)
        and better.${column} in ($memberId, $duplicateId)
        and ${place('better')} > ${place('worse')}`;
  };

export const set = assignments => (table, column) =>
  `update ${table} set ${assignments} where club_id = $club and ${column} = $memberId`;

export const drop =
  (condition = 'true') =>
  (table, column) =>
    `delete from ${table} where club_id = $club and ${column} = $memberId and ${condition}`;

export const unset = (table, column) => set(`${column} = null`)(table, column);
