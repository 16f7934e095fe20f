/** Runs the jobs, and hands over the mail that has come since it was last asked. */
export async function nextMail(server) {
  await server.runJobs();
  return server.mailbox.received
    .splice(0)
    .sort((a, b) => a.to.localeCompare(b.to));
}

/** Who got it, by the part of each address before the @. */
export const readersOf = mail => mail.map(({ to }) => to.split('@')[0]).sort();

export const nextReaders = async server => readersOf(await nextMail(server));

const linksIn = ({ text }, folder) =>
  text.match(new RegExp(`^http\\S+/${folder}/[\\w-]{21}$`, 'gm')) ?? [];

export const replyLinkIn = mail => linksIn(mail, 'r')[0];
export const pollLinkIn = mail => linksIn(mail, 'p')[0];
export const fileLinksIn = mail => linksIn(mail, 'f');

export function readersAfter(server, duration) {
  server.clock.advance(duration);
  return nextReaders(server);
}

export const unreachedAt = async (club, { id }) =>
  (await club.secretary.get(`/events/${id}`)).tally.unreached;

export const heldSince = async club =>
  (await club.secretary.get('/todo')).mailHeldSince;

export const addMembers = (club, names) =>
  Promise.all(names.map(name => club.addMember(name)));

/** The next mail, each as its reader and its subject without the club's name. */
export const nextLetters = async server =>
  (await nextMail(server)).map(
    mail => `${readersOf([mail])}: ${mail.subject.replace(/^.*?: /, '')}`,
  );

/** Lets the outbox find that the mail account is over its quota. */
export function holdMail(server) {
  server.mailbox.refuse('data', '550 5.4.5 Daily quota exceeded');
  return server.runJobs();
}

export function lettersAfterHold(server) {
  server.mailbox.accept();
  server.clock.advance({ minutes: 15 });
  return nextLetters(server);
}
