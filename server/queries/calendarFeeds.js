import { viewer, viewerSeesEvent } from './audience.js';

export const findFeedState = (db, memberId) =>
  db.one(
    `select calendar_feed_hash is not null as active from members
     where club_id = $club and id = $memberId`,
    { memberId },
  );

/** A null `tokenHash` turns the feed off. */
export const saveFeedHash = (db, sessionId, tokenHash) =>
  db.run(
    `update members m
     set calendar_feed_hash = $tokenHash, feed_by_shared_contact = s.by_shared_contact
     from sessions s
     where s.club_id = $club and s.id = $sessionId and m.id = s.member_id and m.active`,
    { sessionId, tokenHash },
  );

const SELECT_VISIBLE = `
  select e.id, e.title, e.number, e.place, e.status, e.revision,
    e.starts_at as "startsAt", e.ends_at as "endsAt", e.updated_at as "updatedAt"
  from events e where e.club_id = $club and ${viewerSeesEvent('e')}`;

/** The past year's events and every future one that the member may see. */
export const listFeedEvents = (db, member, now) =>
  db.many(
    `${SELECT_VISIBLE} and e.starts_at >= $now::timestamptz - interval '1 year'
     order by e.starts_at, e.id`,
    { ...viewer(member), now },
  );

export const findFeedEvent = (db, member, id, now) =>
  db.one(`${SELECT_VISIBLE} and e.id = $id`, { ...viewer(member), id, now });

export const findOwnSessionKey = (db, id) =>
  db.one(
    'select token_hash as key from sessions where club_id = $club and id = $id',
    { id },
  );
