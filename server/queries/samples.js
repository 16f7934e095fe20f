import pg from 'pg';

/** Loads invented rows, which are keyed by column, straight into a club's table. */
export function insertRows(db, tableName, rows) {
  const table = pg.escapeIdentifier(tableName);
  const columns = Object.keys(rows[0]).map(pg.escapeIdentifier).join(', ');
  return db.run(
    `insert into ${table} (club_id, ${columns})
     select $club, ${columns} from json_populate_recordset(null::${table}, $rows)`,
    { rows: JSON.stringify(rows) },
  );
}
