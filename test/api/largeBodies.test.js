import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from '../support/fixtures.js';

const large = facts => ({ ...facts, padding: 'x'.repeat(70_000) });

/** Sends all of a large body but its last byte, and waits until the server has the call. */
async function begin(caller, method, path, facts) {
  const body = JSON.stringify(large(facts));
  const call = request(new URL(path, caller.url), {
    method,
    headers: {
      Authorization: `Bearer ${caller.token}`,
      'Content-Length': body.length,
      Expect: '100-continue',
    },
  });
  await once(call, 'continue');
  call.write(body.slice(0, -1));
  await caller.get('/me');
  return call.on('error', () => {});
}

test('a club’s large bodies take turns, and hold up nothing else', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const other = await server.addClub({ code: 'ume1' });
  const { id } = await club.addMeeting();

  const first = await begin(secretary, 'PATCH', '/club', { name: 'First' });
  const left = await begin(secretary, 'POST', `/events/${id}/cancel`);
  const second = await begin(secretary, 'PATCH', '/club', { name: 'Second' });
  const answers = [first, second].map(call => once(call, 'response'));
  second.end('}');
  left.destroy();

  await other.secretary.patch('/club', large({ name: 'Ume' }));
  await secretary.patch('/club', { officePhone: '03-0000-0000' });
  expect((await secretary.get('/me')).club.name).toBe(club.name);

  first.end('}');
  for (const [answer] of await Promise.all(answers))
    expect(answer.resume().statusCode).toBe(200);
  expect((await secretary.get(`/events/${id}`)).status).toBe('scheduled');
});
