import { outlineOf } from '../../common/questions.js';
import { changedDetails } from '../rules/following.js';
import { hashOf } from '../rules/secrets.js';

const AGENDA_SHOWN = 80;

// Hundreds of meetings may each have pages of agenda.
const opening = text =>
  text?.length > AGENDA_SHOWN
    ? `${text.slice(0, AGENDA_SHOWN).replace(/\p{Cs}$/u, '')}…`
    : text;

const shown = event => ({
  status: event.status,
  type: event.type,
  committeeId: event.committeeId,
  title: event.title,
  number: event.number,
  place: event.place,
  agenda: opening(event.agenda),
  questions: event.questions.map(outlineOf),
  startsAt: event.startsAt,
  endsAt: event.endsAt,
  deadlineAt: event.deadlineAt,
  inviteAt: event.invitedAt ?? event.inviteAt,
  countsForAttendance: event.countsForAttendance,
  countsAsMakeup: event.countsAsMakeup,
  expectSilent: event.expectSilent,
  reminderOffsetsHours: event.reminderOffsetsHours,
});

/** Its `digest` stands for all that it says, and for each meeting's version. */
export function eventPreview(edits, messages) {
  const meetings = edits.map(edit => ({
    id: edit.before.id,
    before: shown(edit.before),
    after: shown(edit.after),
    changed: changedDetails(edit),
    own: edit.own ?? [],
    effects: edit.effects,
  }));
  const renumbered = edits[0]?.renumbered.length ?? 0;
  const revisions = edits.map(({ before }) => before.revision);
  const said = JSON.stringify([meetings, messages, renumbered, revisions]);
  return {
    meetings,
    messages,
    renumbered,
    digest: hashOf(said).toString('base64url'),
  };
}
