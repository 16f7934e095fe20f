import { jsonRow, jsonRows } from './fragments.js';
import { LINKS } from './linkKinds.js';
import { localeFields } from './locales.js';
import { replyToOf } from './office.js';

// A personal link stands for one member and one thing, and needs no sign-in.

/** Issues the links of this kind that a select's messages carry, unless their members hold them. */
export function issueLinks(kind, messages) {
  const { columns, things } = LINKS[kind];
  const named = columns.filter(column => column !== 'issued_at');
  return `
    insert into personal_links (club_id, kind, member_id, issued_at, ${named})
    select $club, '${kind}', g.member_id, g.created_at, ${named.map(column => `thing.${column}`)}
    from (${messages}) g, lateral (${things}) thing
    on conflict do nothing`;
}

/** The things that a message `g` links, each with its `token` if that has been issued. */
export function linksOfMessage(kind) {
  const { columns, things } = LINKS[kind];
  return jsonRows(`
    select thing.*, (
      select token from personal_links l
      where l.member_id = g.member_id
        and ${columns.map(column => `l.${column} = thing.${column}`).join(' and ')}) as token
    from (${things}) thing`);
}

export const issueLinksOf = (db, kind, messageId, now) =>
  db.run(
    issueLinks(
      kind,
      'select * from messages where club_id = $club and id = $messageId',
    ),
    { messageId, now },
  );

/**
 * Makes the query behind a link's page. It finds the holder's `name`, `language` and
 * `replyTo`, and either why the link has `ended` or the `thing` that `select` reads.
 */
export function linkReader(kind, select) {
  const { rows, ends } = LINKS[kind];
  const reasons = Object.entries(ends)
    .map(([refusal, condition]) => `when ${condition} then '${refusal}'`)
    .join(' ');
  // "offset 0" keeps `ended` from being worked out again wherever it is used.
  const sql = `
    select m.name, ${localeFields('m', 'c')}, ${replyToOf('c')} as "replyTo",
      ended, case when ended is null then ${jsonRow(select)} end as thing
    from personal_links l
    join clubs c on c.id = l.club_id
    join members m on m.id = l.member_id and m.active ${rows},
      lateral (select case ${reasons} end as ended offset 0) once
    where l.club_id = $club and l.token = $token`;
  return { kind, read: (db, token, now) => db.one(sql, { token, now }) };
}

export const noteLinkUsed = (db, token, now) =>
  db.run(
    `update personal_links set used_at = $now
     where club_id = $club and token = $token and used_at is null`,
    { token, now },
  );
