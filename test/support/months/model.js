import { clubDate, FIRST_MORNING } from './time.js';

// The club as docs/rules.md describes it. Nothing here comes from the server's code.
// An occasion is an event or a poll: whatever people are invited to.

export const emptyModel = () => ({
  now: FIRST_MORNING,
  people: [],
  /** How many people have been merged away or deleted. */
  removed: 0,
  committees: [],
  events: [],
  /** Events that are gone, of which mail may still come. */
  deleted: [],
  polls: [],
  notices: [],
  /** Messages that have a cause and have not arrived. */
  owed: [],
  /** Each reply link that has come by mail, as `{url, person, event, ended}`. */
  links: [],
  /** The same for polls, with a `poll`. */
  pollLinks: [],
  /** The mail provider's latest fault, as `{endsAt}`. */
  outage: null,
});

export const anOccasion = facts => ({
  committee: null,
  invitedAt: null,
  /** Cancelled, for an event. Fixed, for a poll. */
  ended: false,
  lastAudience: [],
  /** For each person invited, the address that they had then. */
  asked: new Map(),
  /** Those of them to whom an invitation has come. */
  reached: new Set(),
  /** Imported people, whose invitation waits for the secretariat's word. */
  waiting: new Set(),
  answers: new Map(),
  ...facts,
});

export const anEvent = facts =>
  anOccasion({
    place: null,
    reminderHours: [48, 24],
    /** For each reminder that was sent, the deadline that it warned of. */
    reminded: new Map(),
    /** Each person's last `{arrived, tappedAt}` at the door. */
    taps: new Map(),
    /** When it was last moved to another day. */
    movedAt: 0,
    held: false,
    /** Each person's result on its sheet, which a reopened one keeps. */
    records: new Map(),
    ...facts,
  });

export const occasionsOf = ({ events, polls }) => [...events, ...polls];

/** Someone as the API first gave them, with their periods of membership. */
export const aPerson = member => ({
  ...member,
  periods: [{ from: member.joinedOn, to: null }],
});

export const standingCommittees = ({ committees }) =>
  committees.filter(({ retired }) => !retired);

export const seatsOn = ({ lineups }, date) =>
  lineups.findLast(({ from }) => from <= date).seats;

/** These seats stand from a date until any that are prepared for a later one. */
export function setSeats({ lineups }, from, seats) {
  lineups.push({ from, seats });
  lineups.sort((a, b) => a.from.localeCompare(b.from));
}

/** Gives or takes a seat from today on, and returns those now seated. */
export function toggleSeat({ now }, committee, person) {
  const from = clubDate(now);
  const seats = new Set(seatsOn(committee, from));
  if (!seats.delete(person)) seats.add(person);
  setSeats(committee, from, seats);
  return seats;
}

/** Whom an occasion is for, on its date. Every other part of the model asks here. */
export function audienceOf({ people }, { committee, startsAt, deadlineAt }) {
  const date = clubDate(startsAt ?? deadlineAt);
  return people.filter(
    person =>
      person.periods.some(
        ({ from, to }) => from <= date && date <= (to ?? date),
      ) &&
      (!committee || seatsOn(committee, date).has(person)),
  );
}

/** Someone who has left still counts on their days, but hears nothing. */
export const hearersOf = (model, occasion) =>
  audienceOf(model, occasion).filter(({ active }) => active);

export const hearsOf = (model, occasion, person) =>
  hearersOf(model, occasion).includes(person);

export const isOpen = ({ now }, { ended, deadlineAt }) =>
  !ended && now < deadlineAt;

/** An event until it is over, even if cancelled. A poll until it closes. */
export const isAhead = (model, occasion) =>
  occasion.endsAt ? model.now < occasion.endsAt : isOpen(model, occasion);

export const isComing = (model, occasion) =>
  !occasion.ended && isAhead(model, occasion);

export const activePeople = ({ people }) =>
  people.filter(({ active }) => active);

export const comingEvents = model =>
  model.events.filter(event => isComing(model, event));

/** The mail provider knows nobody at this domain. */
export const DEAD_DOMAIN = 'gone.example.org';

export const isReachable = ({ email }) =>
  Boolean(email) && !email.endsWith(DEAD_DOMAIN);
