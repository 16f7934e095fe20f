export const SUMMARY_FIELDS = `
  e.id, e.type, e.title, e.number, e.place, e.status, e.starts_at as "startsAt",
  e.ends_at as "endsAt", e.deadline_at as "deadlineAt",
  e.committee_id as "committeeId", e.series_id as "seriesId",
  (select p.id from polls p where p.event_id = e.id) as "pollId",
  e.counts_for_attendance as "countsForAttendance", e.counts_as_makeup as "countsAsMakeup",
  e.expect_silent as "expectSilent"`;

// A poll's new event holds its invitation only until it is first saved.
const AWAITS_EDITOR = `(e.revision = 0 and e.invite_at is not null
  and exists (select from polls p where p.event_id = e.id))`;

export const DETAILS_BUT_AGENDA = `
  e.questions, e.reminder_offsets_hours as "reminderOffsetsHours",
  coalesce(e.invited_at, case e.status when 'scheduled' then e.invite_at end) as "inviteAt",
  e.invited_at as "invitedAt", e.created_by as "createdBy", ${AWAITS_EDITOR} as "invitesOnSave"`;

export const DETAIL_FIELDS = `e.agenda, ${DETAILS_BUT_AGENDA}`;
