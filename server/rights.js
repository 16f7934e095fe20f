import { Refusal } from '../common/Refusal.js';

const ofTheirCommittee = ({ chairOf }, { committeeId }) =>
  chairOf.includes(committeeId);

/** Who may do what. A grant with `on` holds only for the things that pass it. */
const grants = [
  { to: () => true, verbs: ['club.use'] },
  { to: ({ kind }) => kind !== 'staff', verbs: ['meetings.attend'] },
  {
    to: ({ role }) => role === 'secretariat',
    verbs: [
      'attendance.record',
      'club.manage',
      'comments.read',
      'committees.manage',
      'committees.seeAll',
      'contacts.seeAll',
      'door.keep',
      'documents.manage',
      'events.manage',
      'exemptions.read',
      'history.read',
      'makeups.review',
      'members.manage',
      'notices.manage',
      'polls.manage',
      'replies.enter',
      'reports.read',
      'tallies.read',
    ],
  },
  {
    to: ({ chairOf }) => chairOf.length > 0,
    verbs: [
      'documents.manage',
      'notices.manage',
      'polls.manage',
      'tallies.read',
    ],
    on: ofTheirCommittee,
  },
  {
    to: ({ chairOf }) => chairOf.length > 0,
    verbs: ['events.manage'],
    on: (member, event) =>
      ofTheirCommittee(member, event) &&
      !event.countsForAttendance &&
      !event.countsAsMakeup,
  },
  {
    to: ({ duties }) => duties.includes('door'),
    verbs: ['door.keep'],
    on: (member, event) => event.isToday,
  },
  {
    to: ({ duties }) => duties.includes('reports'),
    verbs: ['exemptions.read', 'reports.read', 'tallies.read'],
  },
];

const verbsIn = some => [
  ...new Set([].concat(...some.map(grant => grant.verbs))),
];

export const verbs = verbsIn(grants);

const holds = ({ to, on }, member, thing) =>
  to(member) && (!on || Boolean(thing && on(member, thing)));

/** Whether a member may do this to a thing or, with none, throughout the club. */
export const may = (member, verb, thing) =>
  grants.some(
    grant => grant.verbs.includes(verb) && holds(grant, member, thing),
  );

export const verbsOn = (member, thing) =>
  verbsIn(grants.filter(grant => holds(grant, member, thing)));

/** What a member may do to at least something. */
export const verbsOf = member => verbsIn(grants.filter(({ to }) => to(member)));

/** The roster has always told members who is exempt, but chairs and door helpers must not know. */
export const seesExemptInRoster = member =>
  may(member, 'exemptions.read') ||
  (member.chairOf.length === 0 && !member.duties.includes('door'));

export const refusalOf = verb =>
  new Refusal(verb === 'meetings.attend' ? 'notForStaff' : 'secretariatOnly');

export function authorize(member, verb, thing) {
  if (!may(member, verb, thing)) throw refusalOf(verb);
}

/** A thing as the app is told of it: with what this member `can` do to it. */
export const withVerbs = (member, thing) => ({
  ...thing,
  can: verbsOn(member, thing),
});

/** A member as the app is told of them: what they `can` somewhere, and club-wide. */
export const withRights = member => ({
  ...member,
  can: verbsOf(member),
  canClubWide: verbsOn(member),
});
