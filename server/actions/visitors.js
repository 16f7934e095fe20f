import { mayBeNamed } from '../../common/names.js';
import { Refusal } from '../../common/Refusal.js';
import { visitorSchema } from '../../common/schemas/door.js';
import { lockEvent } from '../queries/storedEvents.js';
import { writeHistory } from '../queries/history.js';
import {
  deleteVisitor,
  findVisitor,
  insertVisitor,
  listVisitors,
  updateVisitor,
} from '../queries/visitors.js';
import { may } from '../rights.js';
import { settleEdit } from '../rules/edits.js';

const factsOf = ({ name, club, paid }) => ({ name, club, paid });

/** Devices take turns. After closing, only those who may correct the sheet go on. */
async function lockVisitors(db, member, eventId) {
  const event = await lockEvent(db, eventId);
  if (event.status === 'cancelled') throw new Refusal('eventCancelled');
  if (event.status === 'held' && !may(member, 'attendance.record', event))
    throw new Refusal('meetingClosed');
}

async function requireNewName(db, eventId, { name }) {
  const visitors = await listVisitors(db, eventId);
  if (mayBeNamed(visitors, name).length > 0)
    throw new Refusal('visitorListed', { name });
}

export async function addVisitor(db, member, eventId, body) {
  await lockVisitors(db, member, eventId);
  if (body.refuseDoubles) await requireNewName(db, eventId, body);
  const visitor = await insertVisitor(db, eventId, body);
  await writeHistory(db, [
    { action: 'visitor.add', eventId, after: factsOf(visitor) },
  ]);
  return visitor;
}

export async function editVisitor(db, member, eventId, id, body) {
  await lockVisitors(db, member, eventId);
  const stored = await findVisitor(db, eventId, id);
  const visitor = await updateVisitor(db, {
    ...stored,
    ...settleEdit(visitorSchema, stored, body),
  });
  await writeHistory(db, [
    {
      action: 'visitor.edit',
      eventId,
      about: { visitor: visitor.name },
      before: factsOf(stored),
      after: factsOf(visitor),
    },
  ]);
  return visitor;
}

export async function removeVisitor(db, member, eventId, id) {
  await lockVisitors(db, member, eventId);
  const visitor = await deleteVisitor(db, eventId, id);
  await writeHistory(db, [
    { action: 'visitor.delete', eventId, before: factsOf(visitor) },
  ]);
}
