import { createHash } from 'node:crypto';

const prepared = new Map();

/**
 * Turns SQL with `$named` parameters into a prepared statement, once.
 * In a club's statement the club is always the first parameter, so PostgreSQL
 * refuses one that leaves `$club` out.
 */
export function prepare(sql, { scoped }) {
  const known = prepared.get(sql);
  if (known?.scoped === scoped) return known;

  const parameters = scoped ? ['club'] : [];
  const text = sql.replace(/\$([a-z]\w*)/gi, (_, name) => {
    if (!parameters.includes(name)) parameters.push(name);
    return `$${parameters.indexOf(name) + 1}`;
  });
  const name = createHash('sha1').update(text).digest('base64url');
  const statement = { name, text, parameters, scoped };
  prepared.set(sql, statement);
  return statement;
}
