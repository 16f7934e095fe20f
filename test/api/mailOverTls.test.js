import { writeFile } from 'node:fs/promises';
import { generate } from 'selfsigned';
import { addNotice } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { addLiveClub, unsentCount } from '../support/liveClub.js';
import { startRelease, withServer, withSite } from '../support/release.js';

// No name for loopback, and yet it leads to the mailbox.
const HOST = '0.0.0.0';
const USER = 'club@example.org';
const PASSWORD = 'p@ss:w/rd #100%';

/** An SMTP server's options for TLS, with a certificate that nobody has signed. */
async function withTls(secure) {
  const { private: key, cert } = await generate(
    [{ name: 'commonName', value: 'Mailbox' }],
    {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [
        { name: 'subjectAltName', altNames: [{ type: 7, ip: HOST }] },
      ],
    },
  );
  return { key, cert, secure, disabledCommands: [] };
}

const running = (site, env, work) =>
  withServer(site, work, () => startRelease(site, env));

for (const scheme of ['smtp', 'smtps']) {
  test(`over ${scheme}, mail waits for a trusted certificate and the right password`, async () => {
    const tls = await withTls(scheme === 'smtps');
    const trust = { NODE_EXTRA_CA_CERTS: test.info().outputPath('ca.pem') };
    await writeFile(trust.NODE_EXTRA_CA_CERTS, tls.cert);
    const logins = [];
    function onAuth({ username, password }, { secure }, done) {
      logins.push({ secure });
      if (username === USER && password === PASSWORD)
        done(null, { user: USER });
      else done(new Error('5.7.8 Bad credentials'));
    }

    await withSite(
      async site => {
        const { received, url } = site.mailbox;
        const as = password => ({
          SMTP_URL: `${scheme}://${[USER, password].map(encodeURIComponent).join(':')}@${HOST}:${new URL(url).port}`,
        });
        async function expectHeld({ output }, reason) {
          await expect.poll(output).toMatch(reason);
          await expect.poll(output).toMatch(/"account".*mail not sent/);
          expect(output()).not.toMatch(/hunter2|w\/rd|w%2Frd/);
          expect([received, await unsentCount(site)]).toEqual([[], 1]);
        }

        await running(site, as(PASSWORD), async release => {
          await addNotice(await addLiveClub(release));
          await expectHeld(release, /self.signed certificate.*check SMTP_URL/);
          expect(logins).toEqual([]);
        });
        await running(site, { ...trust, ...as('hunter2') }, release =>
          expectHeld(release, /Bad credentials.*check SMTP_URL/),
        );
        await running(site, { ...trust, ...as(PASSWORD) }, () =>
          expect.poll(() => received).toHaveLength(1),
        );
        expect(logins).not.toContainEqual({ secure: false });
      },
      { ...tls, onAuth, authOptional: false, allowInsecureAuth: true },
    );
  });
}

test('a relay on the same host needs no signed certificate', async () =>
  withSite(
    site =>
      running(
        site,
        { SMTP_URL: `smtp://${new URL(site.mailbox.url).host}` },
        async release => {
          await addNotice(await addLiveClub(release));
          await expect.poll(() => site.mailbox.received).toHaveLength(1);
        },
      ),
    await withTls(false),
  ));
