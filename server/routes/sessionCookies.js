import { APP_PATH, KEY_COOKIE } from '../../common/addresses.js';
import { splitToken } from '../rules/tokenHalves.js';

// The longest that browsers allow. The session decides whether they still restore anything.
const COOKIE_LIFE_MS = 400 * 86_400_000;

const SEALED = { path: '/auth', httpOnly: true };

export const sealedCookie = clubCode => `restore.${clubCode}`;

const guardsFor = publicUrl => ({
  sameSite: 'strict',
  secure: publicUrl.startsWith('https:'),
});

/**
 * Safari spares what a server set, so both halves come from here. The app can read the
 * key, to know that there is something to restore, and delete it, to sign out offline.
 */
export const keepSession =
  ({ db, bearer, publicUrl }) =>
  res => {
    const { code } = db.club;
    const { key, sealed } = splitToken(bearer);
    const lasting = { ...guardsFor(publicUrl), maxAge: COOKIE_LIFE_MS };
    res
      .cookie(sealedCookie(code), sealed, { ...lasting, ...SEALED })
      .cookie(KEY_COOKIE + code, key, { ...lasting, path: APP_PATH })
      .status(204)
      .end();
  };

/** A sign-out that is reported late leaves the cookie of a newer sign-in alone. */
export const dropSession =
  ({ db, bearer, publicUrl }) =>
  res => {
    if (res.req.headers.cookie?.includes(splitToken(bearer).sealed))
      res.clearCookie(sealedCookie(db.club.code), {
        ...guardsFor(publicUrl),
        ...SEALED,
      });
    res.status(204).end();
  };
