import { hash } from 'node:crypto';
import { tzOffset } from '@date-fns/tz';
import { RELEASE } from '../../common/release.js';
import { withRights } from '../rights.js';
import { clubTime } from '../rules/clubTime.js';

/** Changes whenever the account would, apart from the passing of time. */
export const accountStamp = (member, club, now) =>
  hash(
    'sha1',
    JSON.stringify([RELEASE, member, club, tzOffset(club.timezone, now)]),
    'base64url',
  );

/** What an app keeps of whoever is signed in. */
export const accountOf = (member, club, now) => ({
  member: withRights(member),
  club,
  now: clubTime(club, now),
  release: RELEASE,
  stamp: accountStamp(member, club, now),
});
