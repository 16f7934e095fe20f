import { chairedOn, latestKind } from './audience.js';
import { localeFieldsOn } from './locales.js';

/** What members know of their own account at `$now`, with all that their rights rest on. */
export const ownFields = (member, club) => `
  ${member}.id, ${member}.auth_subject as "authSubject", ${member}.name,
  ${member}.mail_preference as "mailPreference",
  ${member}.mute_reminders as "muteReminders",
  ${member}.mute_announcements as "muteAnnouncements",
  ${member}.hide_phone as "hidePhone", ${member}.hide_email as "hideEmail",
  ${member}.role, ${member}.duties, ${latestKind(member)} as kind,
  case when ${club}.chairs_manage
    then ${chairedOn(member, `($now::timestamptz at time zone ${club}.timezone)::date`)}
    else '{}' end as "chairOf"`;

export const savePreferences = (
  db,
  sessionId,
  {
    language,
    mailPreference,
    muteReminders,
    muteAnnouncements,
    hidePhone,
    hideEmail,
  },
  now,
) =>
  db.one(
    `update members m set
       language = coalesce($language, m.language),
       mail_preference = coalesce($mailPreference, m.mail_preference),
       mute_reminders = coalesce($muteReminders, m.mute_reminders),
       mute_announcements = coalesce($muteAnnouncements, m.mute_announcements),
       hide_phone = coalesce($hidePhone, m.hide_phone),
       hide_email = coalesce($hideEmail, m.hide_email)
     from sessions s join clubs c on c.id = s.club_id
     where c.id = $club and s.id = $sessionId and m.id = s.member_id
     returning ${ownFields('m', 'c')}, ${localeFieldsOn('s', 'm', 'c')}`,
    {
      language,
      mailPreference,
      muteReminders,
      muteAnnouncements,
      hidePhone,
      hideEmail,
      sessionId,
      now,
    },
  );
