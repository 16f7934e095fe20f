import assert from 'node:assert/strict';
import { shiftDate } from '../../../../common/time.js';
import { merge } from '../../removal.js';
import { oneOf } from '../commands.js';
import { endLinks } from '../links.js';
import { countAsAsked, mailResumesAt, writeOff } from '../messages.js';
import { isReachable, occasionsOf } from '../model.js';
import { holdsOnTo } from '../sheets.js';
import { clubDate } from '../time.js';

const ERASED = { name: 'Erased member', email: null, role: null };

const BEST_FIRST = ['present', 'excused', 'absent'];

const membersOf = ({ people }) =>
  people.filter(({ role }) => role === 'member');

const lineupsOf = ({ committees }) =>
  committees.flatMap(({ lineups }) => lineups);

function remove(model, person) {
  const others = people => people.filter(one => one !== person);
  Object.assign(model, {
    people: others(model.people),
    removed: model.removed + 1,
  });
  writeOff(model, debt => debt.person === person);
  endLinks(model, person);
  for (const { seats } of lineupsOf(model)) seats.delete(person);
  for (const { records, taps } of model.events)
    [records, taps].forEach(those => those.delete(person));
  for (const occasion of occasionsOf(model)) {
    occasion.lastAudience = others(occasion.lastAudience);
    for (const those of ['asked', 'reached', 'waiting', 'answers'])
      occasion[those].delete(person);
  }
}

function uniteStanding({ now }, kept, duplicate) {
  const today = clubDate(now);
  const isHereToday = ({ active, leftOn }) => active || leftOn === today;
  const yesterday = shiftDate(today, -1);
  // From today on, the kept person's days as staff win.
  const added = duplicate.periods.flatMap(({ from, to }) => {
    if (kept.kind !== 'staff' || !isHereToday(kept) || to < today)
      return { from, to };
    const rest = { from: shiftDate(today, 1), to };
    return [{ from, to: yesterday }, ...(kept.active ? [] : [rest])];
  });
  Object.assign(kept, {
    email: kept.email ?? duplicate.email,
    active: kept.active || duplicate.active,
    periods: [...kept.periods, ...added],
  });
}

function uniteAnswers({ answers, candidates }, kept, duplicate) {
  const [own, other] = [answers.get(kept), answers.get(duplicate)];
  if (!other) return;
  if (candidates)
    answers.set(
      kept,
      other.map((mark, i) => own?.[i] ?? mark),
    );
  else if (other.givenAt > (own?.givenAt ?? 0)) answers.set(kept, other);
}

function uniteSheets({ records, taps }, kept, duplicate) {
  const both = values =>
    [kept, duplicate].flatMap(one => values.get(one) ?? []);
  const result = BEST_FIRST.find(best => both(records).includes(best));
  if (result) records.set(kept, result);
  const [tap] = both(taps).sort(
    (a, b) => b.arrived - a.arrived || b.tappedAt - a.tappedAt,
  );
  if (tap) taps.set(kept, tap);
}

function uniteInvitations(model, occasion, kept, duplicate) {
  const { asked, reached, waiting, answers, lastAudience } = occasion;
  const needsNoLink = answers.has(kept);
  if (asked.get(duplicate) && isReachable(duplicate) && needsNoLink)
    countAsAsked(model, occasion, kept);
  else if (asked.has(duplicate) && !asked.has(kept)) asked.set(kept, null);

  if (asked.has(kept)) waiting.delete(kept);
  else if (waiting.has(duplicate)) waiting.add(kept);
  if (reached.has(duplicate)) reached.add(kept);
  if (lastAudience.includes(duplicate) && !lastAudience.includes(kept))
    lastAudience.push(kept);
}

export default {
  merge: {
    weight: 2,
    given: {
      kept: oneOf(membersOf),
      duplicate: oneOf((model, { kept }) =>
        membersOf(model).filter(one => one !== kept),
      ),
    },
    when: model => model.now >= mailResumesAt(model),
    says: ({ kept, duplicate }) =>
      `${duplicate.name} is merged into ${kept.name}`,
    async run(model, club, { kept, duplicate }) {
      // The model dates no time as staff, so it is told when that ended and what came last.
      const { leftOn } = await club.secretary.get(`/members/${kept.id}`);
      const { kind } = await merge(club, kept, duplicate);
      uniteStanding(model, Object.assign(kept, { leftOn }), duplicate);
      Object.assign(kept, { kind });
      for (const { seats } of lineupsOf(model))
        if (seats.has(duplicate)) seats.add(kept);
      for (const occasion of occasionsOf(model)) {
        uniteAnswers(occasion, kept, duplicate);
        uniteInvitations(model, occasion, kept, duplicate);
      }
      for (const event of model.events) uniteSheets(event, kept, duplicate);
      for (const { lastAttenders } of model.deleted)
        if (lastAttenders.includes(duplicate)) lastAttenders.push(kept);
      remove(model, duplicate);
    },
  },

  deleteMember: {
    weight: 1,
    given: { person: oneOf(membersOf) },
    says: ({ person }) =>
      `${person.name} is deleted, if they never replied or came`,
    async run(model, { secretary }, { person }) {
      const stays = model.events.some(event => holdsOnTo(event, person));
      const { status } = await secretary.tries.delete(`/members/${person.id}`);
      assert.equal(status, stays ? 409 : 204);
      if (!stays) remove(model, person);
    },
  },

  erase: {
    weight: 2,
    given: {
      person: oneOf(model => membersOf(model).filter(({ active }) => !active)),
    },
    // The model tells people apart by name.
    when: ({ people }) => !people.some(({ name }) => name === ERASED.name),
    says: ({ person }) => `${person.name} is erased`,
    async run(model, { secretary }, { person }) {
      await secretary.post(`/members/${person.id}/erase`);
      Object.assign(person, ERASED);
    },
  },
};
