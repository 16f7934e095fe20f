import { nameSpotter } from '../../common/names.js';
import {
  countHoldings,
  findProspects,
  listCoveredMeetings,
  listSeatsHeld,
  listSheetsOf,
} from '../queries/holdings.js';
import { listWritings } from '../queries/writings.js';
import { contactsOf } from '../rules/contacts.js';
import { readAttendance, rehearseAmendment } from './rates.js';
import { deleteMember, eraseMember, mergeMembers } from './removal.js';
import { listUnsettledDoubles } from './visits.js';

// Each does the real thing and keeps none of it, so it is refused for the same reasons.

async function figuresOf(db, id, now) {
  const { rate } = await readAttendance(db, id, {}, now);
  return {
    rate,
    holdings: await countHoldings(db, id),
    ...(await findProspects(db, id, now)),
  };
}

const marked = (change, meetings) =>
  meetings.map(meeting => ({ ...meeting, change }));

const without = (meetings, ...others) =>
  meetings.filter(({ id }) => !others.flat().some(other => other.id === id));

/** The kept person `before` and `after`, the `duplicate`, and the closed `meetings` that change. */
export const previewMerge = (outside, actor, pair, now) =>
  rehearseAmendment(outside, async db => {
    const { id, duplicateId } = pair;
    const own = await figuresOf(db, id, now);
    const holdings = await countHoldings(db, duplicateId);
    const shared = await listSheetsOf(db, [id, duplicateId]);
    const wasCovered = await listCoveredMeetings(db, [id, duplicateId]);

    const { before, duplicate, after } = await mergeMembers(
      db,
      actor,
      pair,
      now,
    );

    const covered = await listCoveredMeetings(db, [id]);
    const seats = await listSeatsHeld(db, id);
    const doubles = (await listUnsettledDoubles(db)).filter(
      ({ memberId }) => memberId === id,
    ).length;
    return {
      before: { ...before, ...own },
      duplicate: { ...duplicate, holdings },
      after: { ...after, seats, doubles, ...(await figuresOf(db, id, now)) },
      meetings: [
        ...marked('merged', shared),
        ...marked('covered', without(covered, wasCovered, shared)),
        ...marked('uncovered', without(wasCovered, covered, shared)),
      ].sort((a, b) => a.startsAt.localeCompare(b.startsAt)),
    };
  });

export const previewDeletion = (outside, actor, id, now) =>
  rehearseAmendment(outside, async db => {
    const preview = {
      holdings: await countHoldings(db, id),
      seats: await listSeatsHeld(db, id),
      meetings: marked('removed', await listSheetsOf(db, [id])),
    };
    await deleteMember(db, actor, id, now);
    return preview;
  });

async function listMentions(db, { name }) {
  const isIn = nameSpotter(name);
  return (await listWritings(db))
    .filter(({ title, text }) => isIn(title) || isIn(text ?? ''))
    .map(({ text, ...writing }) => writing);
}

/**
 * `sharedWith` names those who have one of the same contacts, and keep it. `mentions` are
 * what others wrote, where the name will still stand.
 */
export const previewErasure = (outside, id) =>
  outside.rehearse(async db => {
    const holdings = await countHoldings(db, id);
    const { person, others } = await eraseMember(db, id);
    const { name, officeEmail: email, officePhone, officeFax } = db.club;
    const phone = [officePhone, officeFax].join(' / ');
    const erased = contactsOf(person);
    const sharedWith = [{ name, email, phone }, ...others]
      .filter(other =>
        contactsOf(other).some(contact => erased.includes(contact)),
      )
      .map(other => other.name);
    return { holdings, sharedWith, mentions: await listMentions(db, person) };
  });
