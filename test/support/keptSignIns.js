import { KEY_COOKIE } from '../../common/addresses.js';

/** The cookies that keep a caller's browser signed in, as Playwright takes them. */
export async function cookiesFor({ url, token }) {
  const { headers } = await fetch(`${url}/auth/cookie`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${token}` },
  });
  return headers.getSetCookie().map(line => ({
    .../^(?<name>.+?)=(?<value>.*?);.* Path=(?<path>.+?);.* SameSite=(?<sameSite>\w+)/.exec(
      line,
    ).groups,
    domain: new URL(url).hostname,
    expires: -1,
    httpOnly: line.includes('; HttpOnly'),
    secure: line.includes('; Secure'),
  }));
}

/** Asks for a sign-in back, as a browser with these cookies would. */
export function restore(nobody, cookies) {
  const key = cookies.find(({ name }) => name.startsWith(KEY_COOKIE));
  return nobody.tries.post(
    '/auth/restore',
    { clubCode: cookies[0].name.split('.')[1], key: key?.value ?? 'lost' },
    { Cookie: cookies.map(({ name, value }) => `${name}=${value}`).join('; ') },
  );
}
