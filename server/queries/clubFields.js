const holds = (member, fieldId) =>
  `${member}.field_values @> jsonb_build_array(jsonb_build_object('fieldId', ${fieldId}))`;

export const listClubFields = db =>
  db.many(
    'select id, name from club_fields where club_id = $club order by sort_order',
  );

/** The same, with how many members have each one `filled`. */
export const listFilledFields = db =>
  db.many(
    `select f.id, f.name, (
       select count(*)::int from members m where m.club_id = $club and ${holds('m', 'f.id')}
     ) as filled
     from club_fields f where f.club_id = $club order by f.sort_order`,
  );

/** Adds these `{id, name}` after the others. */
export const insertClubFields = (db, fields) =>
  db.run(
    `insert into club_fields (id, club_id, name, sort_order)
     select id, $club, name, row_number() over ()
       + (select coalesce(max(sort_order), 0) from club_fields where club_id = $club)
     from json_to_recordset($fields) as given (id uuid, name text)`,
    { fields: JSON.stringify(fields) },
  );

export const updateClubField = (db, { id, name }) =>
  db.run(
    'update club_fields set name = $name where club_id = $club and id = $id',
    { id, name },
  );

/** Deletes a field and its values. Returns how many members had one. */
export const deleteClubField = (db, id) =>
  db.run(
    `with gone as (delete from club_fields where club_id = $club and id = $id::uuid)
     update members m set field_values = (
       select coalesce(jsonb_agg(item), '[]') from jsonb_array_elements(m.field_values) item
       where (item ->> 'fieldId')::uuid <> $id::uuid)
     where m.club_id = $club and ${holds('m', '$id::uuid')}`,
    { id },
  );
