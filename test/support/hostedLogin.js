import { createHash, randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { APP_REDIRECT } from '../../common/addresses.js';
import { button, field } from './browser.js';
import { callerFor } from './caller.js';

const CODE = /^\d{8}\b/m;

/** Does `ask`, then waits for the code that it adds to a list of mail or SMS. */
export async function codeAfter(sent, ask) {
  const before = sent.length;
  await ask();
  const find = () =>
    sent
      .slice(before)
      .map(({ text }) => CODE.exec(text)?.[0])
      .find(Boolean);
  await expect.poll(find, { intervals: [20] }).toBeDefined();
  return find();
}

const formIn = html => ({
  action: /action="(.+?)"/.exec(html)[1],
  hidden: Object.fromEntries(
    [...html.matchAll(/type="hidden" name="(\w+)" value="(.*?)"/g)].map(match =>
      match.slice(1),
    ),
  ),
});

/** The hosted page, used as a program that posts its forms would use it. */
export async function openHostedLogin(
  url,
  club,
  { codeVerifier = randomUUID() + randomUUID(), headers, ...overrides } = {},
) {
  const nobody = callerFor(url);
  const query = new URLSearchParams({
    club,
    redirect_uri: APP_REDIRECT,
    code_challenge: createHash('sha256')
      .update(codeVerifier)
      .digest('base64url'),
    state: 'a-state',
    ...overrides,
  });

  const visit = {
    codeVerifier,
    page: await nobody.tries.get(`/auth/login?${query}`),
    async submit(fields, { body: html } = visit.page) {
      const { action, hidden } = formIn(html);
      const form = new URLSearchParams({ ...hidden, ...fields });
      visit.page = await nobody.tries.post(action, form, headers);
      return visit.page;
    },
    /** The open form, fetched from its own address. */
    reload() {
      const { action, hidden } = formIn(visit.page.body);
      return nobody.tries.get(`${action}?${new URLSearchParams(hidden)}`);
    },
    redeem(proof) {
      const code = new URL(visit.page.headers.location).searchParams.get(
        'code',
      );
      return nobody.tries.post('/auth/session', {
        code,
        codeVerifier,
        ...proof,
      });
    },
  };
  return visit;
}

/** A caller who signed in from outside, with a mailed code. */
export async function signInByMail({ url, mailbox }, clubCode, contact) {
  const visit = await openHostedLogin(url, clubCode);
  await visit.submit({
    code: await codeAfter(mailbox.received, () => visit.submit({ contact })),
  });
  const { body } = await visit.redeem();
  return { ...body.member, ...callerFor(url, body.token) };
}

/** From the Club code screen to signed in, as a member does it. */
export async function signInOnScreen(page, mailbox, clubCode, email) {
  await field(page, 'Club code').fill(clubCode);
  await page.keyboard.press('Enter');
  await button(page, 'Sign in').click();
  await page.getByLabel('E-mail address').fill(email);
  const code = await codeAfter(mailbox.received, () =>
    button(page, 'Send me a code').click(),
  );
  await field(page, '8-digit code').fill(code);
  await page.keyboard.press('Enter');
}
