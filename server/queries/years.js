import { TODAY } from './audience.js';
import { existsByKey } from './fragments.js';
import { holdersIn, nextSeatsOn, OFFICERS_LINEUP } from './seats.js';

const PREPARING_DAYS = 60;

const nextOfficersOn = today => nextSeatsOn('null', today);

/** The officers of a `clubYear`, and whether the club has anything from before it. */
export const findOfficers = (db, year) =>
  db.one(
    `select ${holdersIn(OFFICERS_LINEUP)} as members,
       ${nextOfficersOn('$today')} as "nextSeatsOn",
       c.created_at < $from::date
         or exists (select from events where club_id = $club and starts_at < $from::date)
         or exists (select from lineups
           where club_id = $club and isfinite(starts_on) and starts_on < $from) as "hasEarlier"
     from clubs c where c.id = $club`,
    year,
  );

/** The first day of next year, if that is near and there are seats that nobody has prepared. */
export const YEAR_TO_PREPARE_FROM = `(
  select ${TODAY} + ahead from clubs c, generate_series(1, ${PREPARING_DAYS}) ahead
  where c.id = $club and extract(day from ${TODAY} + ahead) = 1
    and extract(month from ${TODAY} + ahead) = c.fiscal_year_start_month
    and exists (select from lineups l
      where l.club_id = $club and ${existsByKey('select from seats where lineup_id = l.id')})
    and ${nextOfficersOn(TODAY)} is null)`;
