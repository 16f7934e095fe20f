/** All that has been written for members to read, newest first. A series' like meetings are one. */
export const listWritings = db =>
  db.many(
    `select kind, title, text, min(at)::date as date, count(*) as copies from (
       select 'notice' as kind, title, body as text, sent_at as at
       from announcements where club_id = $club
       union all
       select 'event', title,
         concat_ws(' / ', place, agenda, jsonb_path_query_array(questions, 'strict $.**.label')),
         starts_at
       from events where club_id = $club
       union all
       select 'poll', title, description, closes_at from polls where club_id = $club
       union all
       select 'document', title, file_name, uploaded_at from documents where club_id = $club
     ) writings
     group by kind, title, text order by date desc, kind, title`,
  );
