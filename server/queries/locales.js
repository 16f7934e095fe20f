import { existsByKey } from './fragments.js';

const US_PLACES =
  `Adak Anchorage Boise Chicago Denver Detroit Indiana Juneau Kentucky Los_Angeles
  Louisville Menominee Metlakatla New_York Nome North_Dakota Phoenix Sitka Yakutat`.split(
    /\s+/,
  );
const US_ZONES = `^(US/|Pacific/Honolulu|America/(${US_PLACES.join('|')}))`;

/** The `language` and `dateStyle` of what is sent to a member. Until they sign in, both are the club's. */
export const localeFields = (member, club) => `
  coalesce(${member}.language, ${member}.device_language, ${club}.language) as language,
  coalesce(${member}.date_style, case
    when ${club}.timezone !~* '${US_ZONES}' then null
    when not ${existsByKey(`select from app_users where club_id = ${club}.id and member_id = ${member}.id`)}
    then 'us12' end)
    as "dateStyle"`;

/** The same for what one of their sign-ins asks for, where its own device comes before their others. */
export const localeFieldsOn = (session, member, club) => `
  coalesce(${member}.language, ${session}.language, ${member}.device_language, ${club}.language)
    as language,
  ${session}.date_style as "dateStyle"`;

export const findLocale = (db, memberId) =>
  db.one(
    `select ${localeFields('m', 'c')} from members m join clubs c on c.id = m.club_id
     where m.club_id = $club and m.id = $memberId`,
    { memberId },
  );

/** The session goes last, so that its next request repeats a step that failed. */
export async function saveDeviceLocale(db, { id, member }, locale) {
  await db.run(
    `update members
     set device_language = coalesce($language, device_language), date_style = $dateStyle
     where club_id = $club and id = $memberId and active`,
    { ...locale, memberId: member.id },
  );
  await db.run(
    `update sessions set language = $language, date_style = $dateStyle
     where club_id = $club and id = $id`,
    { ...locale, id },
  );
}

export const savePickedLanguage = (db, memberId, language) =>
  db.run(
    'update members set language = $language where club_id = $club and id = $memberId',
    { memberId, language },
  );
