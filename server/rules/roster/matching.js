import { nameKeyer } from '../../../common/names.js';
import { groupBy } from '../groups.js';

const byAddress = people => groupBy(people, ({ email }) => email ?? null);

/** Shares out the rows of one name among the members of that name, and newcomers. */
function matchNamesakes(allRows, members) {
  const holders = byAddress(members);
  const rowsAt = byAddress(allRows);
  const bareRows = rowsAt.get(null);
  const bareMembers = holders.get(null) ?? [];
  rowsAt.delete(null);

  // An address that no namesake has may belong to the one who has none.
  const unheld = [...rowsAt.keys()].filter(email => !holders.has(email));
  const matches = [...rowsAt].map(([email, rows]) => {
    const candidates = holders.get(email) ?? bareMembers;
    const isContested =
      candidates === bareMembers && candidates.length > 0 && unheld.length > 1;
    return {
      rows,
      member: candidates[0],
      isUnclear: candidates.length > 1 || isContested,
    };
  });
  if (!bareRows) return matches;

  if (
    members.length <= 1 &&
    matches.length === 1 &&
    matches[0].member === members[0]
  ) {
    return [{ ...matches[0], rows: allRows }];
  }
  const candidates = members.filter(({ email }) => !rowsAt.has(email));
  const isUnclear =
    candidates.length > 1 ||
    unheld.length > 0 ||
    (candidates.length === 0 && matches.length > 0);
  return [...matches, { rows: bareRows, member: candidates[0], isUnclear }];
}

/**
 * Groups a file's rows by person, as `{rows, member?, isUnclear, hasNamesake}`.
 * A row is a member's by name and e-mail, or by name alone where only one can be meant.
 */
export function matchPeople(people, members) {
  const keyOf = nameKeyer();
  const namesakes = groupBy(members, ({ name }) => keyOf(name));
  return [...groupBy(people, ({ name }) => keyOf(name))]
    .flatMap(([key, rows]) =>
      matchNamesakes(rows, namesakes.get(key) ?? []).map(match => ({
        ...match,
        hasNamesake: namesakes.has(key),
      })),
    )
    .sort((a, b) => a.rows[0].line - b.rows[0].line);
}
