import { codeAfter, openHostedLogin } from './hostedLogin.js';

/** A visit to the hosted page that has come as far as the code, and that code. */
export async function askForCode(
  server,
  contact,
  sent = server.mailbox.received,
) {
  const visit = await openHostedLogin(server.url, 'sakura');
  return {
    visit,
    code: await codeAfter(sent, () => visit.submit({ contact })),
  };
}
