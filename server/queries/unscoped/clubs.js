import { clubFields } from '../clubs.js';

export const findClubByCode = (database, code) =>
  database.maybe(
    `select ${clubFields('c')} from clubs c where c.code = $code order by c.language`,
    {
      code,
    },
  );

export const isKnownTimezone = async (database, timezone) =>
  (await database.run('select from pg_timezone_names where name = $timezone', {
    timezone,
  })) > 0;

/** The new club, or null when its code is taken. */
export const insertClub = (database, club, now) =>
  database.maybe(
    `insert into clubs as c
       (code, name, timezone, language, fiscal_year_start_month, created_at)
     values ($code, $name, $timezone, $language, $fiscalYearStartMonth, $now)
     on conflict do nothing
     returning ${clubFields('c')}`,
    { ...club, now },
  );

export const deleteOutdatedDemo = (database, language, now) =>
  database.run(
    `delete from clubs
     where is_demo and language = $language
       and (created_at at time zone timezone)::date
         <> ($now::timestamptz at time zone timezone)::date`,
    { language, now },
  );
