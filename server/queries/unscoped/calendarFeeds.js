import { clubFields } from '../clubs.js';
import { jsonRow } from '../fragments.js';
import { localeFields } from '../locales.js';
import { ownFields } from '../me.js';

/** Whose feed this is: `{club, member}`, or null. */
export const findFeedOwner = (database, tokenHash, now) =>
  database.maybe(
    `select ${jsonRow(`select ${clubFields('c')}`)} as club,
       ${jsonRow(`select ${ownFields('m', 'c')}, ${localeFields('m', 'c')}`)} as member
     from members m join clubs c on c.id = m.club_id
     where m.calendar_feed_hash = $tokenHash and m.active`,
    { tokenHash, now },
  );
