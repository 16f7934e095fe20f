import { MEMBER_LANGUAGE } from './members.js';

/** What members know of their own account. Needs `members m` and `clubs c`. */
export const OWN_FIELDS = `
  m.id, m.auth_subject as "authSubject", m.name, m.role, ${MEMBER_LANGUAGE} as language,
  m.mail_preference as "mailPreference", m.mute_reminders as "muteReminders",
  m.mute_announcements as "muteAnnouncements"`;

export const savePreferences = (db, memberId, preferences) =>
  db.one(
    `update members m set
       language = coalesce($language, m.language),
       mail_preference = coalesce($mailPreference, m.mail_preference),
       mute_reminders = coalesce($muteReminders, m.mute_reminders),
       mute_announcements = coalesce($muteAnnouncements, m.mute_announcements)
     from clubs c
     where c.id = $club and m.club_id = c.id and m.id = $memberId
     returning ${OWN_FIELDS}`,
    { ...preferences, memberId },
  );
