import { createHash } from 'node:crypto';
import { APP_REDIRECT } from '../../common/addresses.js';
import { expect, ids, SAVED_AT, test } from '../support/upgrade.js';

const code = '12345678';
const codeVerifier = 'verifier'.repeat(6);
const challenge = createHash('sha256').update(codeVerifier).digest('base64url');

// A sign-in at each step, as the release stored them.
test.use({
  beforeUpgrade: `
    insert into public.sign_in_attempts (key_hash, club_id, contact, member_ids,
      code_challenge, code_hash, verified, grant_hash, expires_at)
    select sha256(key), club_id, email, array[id], '${challenge}',
      sha256(key || ' ${code}'::bytea), verified, sha256(grant_code),
      '${SAVED_AT}'::timestamptz + interval '1 minute'
    from public.members, (values
      ('asked'::bytea, false, null::bytea), ('verified', true, null), ('granted', true, 'grant')
    ) as step (key, verified, grant_code)
    where id = '${ids.officer}'`,
});

test('a sign-in under way goes on from any step', async ({ server }) => {
  async function grantFrom(path, fields) {
    const form = new URLSearchParams({
      club: 'kamome',
      redirect_uri: APP_REDIRECT,
      code_challenge: challenge,
      ...fields,
    });
    const { headers } = await server.nobody.tries.post(path, form);
    return new URL(headers.location).searchParams.get('code');
  }

  for (const grant of [
    await grantFrom('/auth/code', { attempt: 'asked', code }),
    await grantFrom('/auth/member', {
      attempt: 'verified',
      memberId: ids.officer,
    }),
    'grant',
  ]) {
    const { member } = await server.nobody.post('/auth/session', {
      code: grant,
      codeVerifier,
    });
    expect(member.id).toBe(ids.officer);
  }
});
