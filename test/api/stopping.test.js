import { once } from 'node:events';
import { request } from 'node:http';
import { aNotice } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { whileHolding } from '../support/holding.js';
import { openHostedLogin } from '../support/hostedLogin.js';
import { addLiveClub } from '../support/liveClub.js';
import { startByNpm, withRelease } from '../support/release.js';

const untilClosed = ({ url }) =>
  expect(() => expect(fetch(`${url}/health`)).rejects.toThrow()).toPass({
    timeout: 15_000,
  });

test('SIGTERM to npm answers the request in hand, and then stops the server', () =>
  withRelease(async release => {
    const { secretary } = await addLiveClub(release);
    const outcomes = await whileHolding(
      release.database,
      'announcements',
      async untilHeld => {
        const answer = secretary.tries.post('/announcements', aNotice());
        await untilHeld();
        const exitCode = release.stop();
        await untilClosed(release);
        return [answer, exitCode];
      },
    );
    expect(await Promise.all(outcomes)).toMatchObject([{ status: 201 }, 0]);
    await expect.poll(release.output).toContain('Tsudoi has stopped');
  }, startByNpm));

test('SIGTERM lets a sign-in code that is on its way arrive', () =>
  withRelease(async release => {
    const { mailbox } = release;
    const { code, secretary } = await addLiveClub(release);
    mailbox.screen = () => untilClosed(release);
    const visit = await openHostedLogin(release.url, code);
    await visit.submit({ contact: secretary.email });

    expect(await release.stop()).toBe(0);
    expect(mailbox.received).toMatchObject([{ to: secretary.email }]);
  }));

test('a phone that stalls halfway through a request cannot keep the server from stopping', () =>
  withRelease(async release => {
    const stalled = request(`${release.url}/reply`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Content-Length': 100,
        Expect: '100-continue',
      },
    });
    await once(stalled, 'continue');
    const [[error], exitCode] = await Promise.all([
      once(stalled, 'error'),
      release.stop(),
    ]);
    expect([error.code, exitCode]).toEqual(['ECONNRESET', 0]);
  }));
