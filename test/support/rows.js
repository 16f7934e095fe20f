/** Every table's rows as text, or only those that mention `id`. */
export const dumpRows = ({ database }, id = '') =>
  database.many(
    `select tablename, query_to_xml(format(
       'select t::text from %I t where strpos(t::text, %L) > 0 order by 1',
       tablename, $id::text), false, false, '')::text as rows
     from pg_tables where schemaname = 'public' order by 1`,
    { id },
  );

export const tablesMentioning = async (server, text) =>
  (await dumpRows(server, text))
    .filter(({ rows }) => rows.includes('<row>'))
    .map(({ tablename }) => tablename);
