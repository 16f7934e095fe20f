import { idAlone, namelessHistory, noCodes } from './erasing.js';
import {
  allLeave,
  allSeats,
  anyArrival,
  betterRecord,
  hiddenByEither,
  laterReply,
  oneForEach,
  oneForEachMark,
  oneInvitation,
  renumbered,
  unsentNews,
} from './merging.js';
import { drop, move, set, unset } from './steps.js';

// All that the database holds about a person. A test fails for a column that is missing.

const STAYS = [];
const GOES_WITH_THEM = [];

const ACCESS = { merge: GOES_WITH_THEM, erase: [drop()] };
const AUTHORSHIP = { merge: [move()], erase: STAYS, delete: [unset] };
const IDS_IN_JSON = { merge: renumbered, erase: STAYS };

/**
 * The steps that `merge` and `erase` take for each column that refers to a member.
 * Deleting takes those of `erase`, then any of `delete`, and leaves the rest to cascade.
 */
export const REFERENCES = {
  // What the secretariat edits of these two is merged by `rules/merging.js`.
  'members.id': { merge: hiddenByEither, erase: STAYS },
  'memberships.member_id': { merge: GOES_WITH_THEM, erase: STAYS },
  'seats.member_id': { merge: allSeats, erase: STAYS },
  'leaves.member_id': { merge: allLeave, erase: STAYS },

  'attendance_records.member_id': { merge: betterRecord, erase: STAYS },
  'arrivals.member_id': { merge: anyArrival, erase: STAYS },
  'responses.member_id': {
    merge: laterReply,
    erase: [set(`comment = null, answers = '[]'`)],
  },
  'makeups.member_id': {
    // Those that a sheet gave are given again, from the merged records.
    merge: [
      ...oneForEachMark,
      move({
        where: 'not r.from_sheet',
        set: ['credited_event_id = null', 'source_event_id = null'],
      }),
    ],
    erase: [
      drop(`status <> 'approved'`),
      set(`visited_club = case when from_sheet then visited_club else '—' end,
        meeting_type = null, note = null`),
    ],
  },
  'poll_answers.member_id': { merge: oneForEach('candidate_id'), erase: STAYS },
  'announcement_reads.member_id': {
    merge: oneForEach('announcement_id'),
    erase: [drop()],
  },
  'announcement_attenders.member_id': {
    merge: oneForEach('announcement_id'),
    erase: [drop()],
  },

  'events.created_by': AUTHORSHIP,
  'announcements.sent_by': AUTHORSHIP,
  'documents.uploaded_by': AUTHORSHIP,
  'makeups.reviewed_by': AUTHORSHIP,
  'responses.entered_by': AUTHORSHIP,
  'arrivals.tapped_by': AUTHORSHIP,

  'invitations.member_id': {
    merge: oneInvitation,
    erase: [set('email = null')],
  },
  'messages.member_id': { merge: unsentNews, erase: [drop()] },
  'mail_failures.member_id': { merge: oneForEach('club_id'), erase: [drop()] },
  'welcomes.member_id': { merge: oneForEach('club_id'), erase: [drop()] },
  'app_users.member_id': { merge: oneForEach('club_id'), erase: [drop()] },

  'sessions.member_id': ACCESS,
  'sessions.subject': { merge: GOES_WITH_THEM, erase: GOES_WITH_THEM },
  'devices.member_id': ACCESS,
  'personal_links.member_id': ACCESS,
  'sign_in_attempts.granted_to': ACCESS,
  'sign_in_attempts.member_ids': { merge: GOES_WITH_THEM, erase: noCodes },
  'idempotency_keys.member_id': ACCESS,
  'idempotency_keys.result': { merge: idAlone, erase: idAlone },

  'history.member_id': { merge: [move()], erase: namelessHistory },
  'history.actor_id': { merge: [move()], erase: STAYS },
  'history.about': IDS_IN_JSON,
  'history.before': IDS_IN_JSON,
  'history.after': IDS_IN_JSON,
};

/** What erasing puts in each column of the person's own row. */
export const ERASED_COLUMNS = {
  erased: 'true',
  name: '$erasedName',
  // The last character there is, so that they come after everyone.
  sort_key: 'chr(1114111)',
  kana: 'null',
  member_number: 'null',
  perfect_since: 'null',
  field_values: 'default',
  phone: 'null',
  email: 'null',
  hide_phone: 'default',
  hide_email: 'default',
  role: `'member'`,
  duties: 'default',
  language: 'null',
  device_language: 'null',
  date_style: 'null',
  mail_preference: 'default',
  mute_reminders: 'default',
  mute_announcements: 'default',
  auth_subject: 'default',
  calendar_feed_hash: 'null',
  feed_by_shared_contact: 'default',
  kind_assumed: 'default',
};

/** A sheet of their days may still be open, and must close as it would have. */
export const UNERASED_COLUMNS = [
  'id',
  'club_id',
  'active',
  'exempt_from_attendance',
  'usually_absent',
];
