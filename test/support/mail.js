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

export const replyLinkIn = ({ text }) =>
  /^http\S+\/r\/[\w-]{21}$/m.exec(text)?.[0];

/** What a mailbox's `screen` throws to turn a recipient down. */
export const smtpRefusal = responseCode =>
  Object.assign(new Error('Not taken'), { responseCode });

export const addMembers = (club, names) =>
  Promise.all(names.map(name => club.addMember(name)));
