import { addCommittee } from '../committees.js';
import { checkMail } from './invariants.js';
import { advance, nextDueTime } from './messages.js';
import { aPerson, DEAD_DOMAIN, emptyModel } from './model.js';
import { SECOND } from './time.js';

const FOUNDERS = { Aiko: {}, Ben: {}, Chie: { exemptFromAttendance: true } };
const SEATS = { Board: ['Aiko', 'Chie'], Youth: ['Ben', 'Chie'] };

function mendMail({ mailbox }) {
  mailbox.accept();
  mailbox.refuse('recipient', '550 5.1.1 No such user', to =>
    to.endsWith(DEAD_DOMAIN),
  );
}

/** A small club on this server, and its model. */
export async function foundClub(server) {
  const model = emptyModel();
  server.clock.set(model.now);
  mendMail(server);
  const club = await server.addClub();

  for (const [name, facts] of Object.entries(FOUNDERS))
    model.people.push(aPerson(await club.addMember(name, facts)));
  model.people.push(
    aPerson(await club.secretary.get(`/members/${club.secretary.id}`)),
  );
  for (const [name, names] of Object.entries(SEATS)) {
    const seated = model.people.filter(person => names.includes(person.name));
    const { id } = await addCommittee(club, name, seated);
    // A committee's first seats stand for the past too.
    const lineups = [{ from: '', seats: new Set(seated) }];
    model.committees.push({ id, name, lineups });
  }
  return { model, club: { ...club, server } };
}

/** Moves both clocks to a time, gives the server's jobs a turn, and judges the result. */
export async function arriveAt(model, club, time) {
  const { server } = club;
  advance(model, time);
  server.clock.set(time);
  if (model.outage?.endsAt <= time) mendMail(server);
  await server.runJobs().catch(cause => {
    throw new Error(`A job failed: ${cause.message}`, { cause });
  });
  checkMail(model, server);
}

/** Lets time pass, with a turn for the jobs whenever something falls due. */
export async function waitUntil(model, club, end) {
  while (model.now < end)
    await arriveAt(model, club, Math.min(end, nextDueTime(model) + SECOND));
}
