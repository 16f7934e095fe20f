import { FIRST_MORNING } from './time.js';

// The club as docs/rules.md describes it. Nothing here comes from the server's code.
// An occasion is an event or a poll: whatever people are invited to.

export const emptyModel = () => ({
  now: FIRST_MORNING,
  people: [],
  committees: [],
  events: [],
  polls: [],
  /** Messages that have a cause and have not arrived. */
  owed: [],
  /** Each reply link that has come by mail, as `{url, person, event, ended}`. */
  links: [],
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
    ...facts,
  });

export const occasionsOf = ({ events, polls }) => [...events, ...polls];

/** Whom an occasion is for. Every other part of the model asks here. */
export const audienceOf = ({ people }, { committee }) =>
  people.filter(
    person => person.active && (!committee || committee.seats.has(person)),
  );

export const isFor = (model, occasion, person) =>
  audienceOf(model, occasion).includes(person);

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
