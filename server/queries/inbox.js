import { jsonRow } from './fragments.js';
import { localeFields } from './locales.js';
import { IS_SAID_AGAIN, KINDS, MESSAGE_ROWS } from './messageKinds.js';
import { linksOfMessage } from './personalLinks.js';
import { acceptsReplies } from './responses.js';

const RECENT = 100;

const byKind = sqlOf =>
  `case g.kind ${Object.entries(KINDS)
    .map(([name, kind]) => `when '${name}' then ${sqlOf(kind)}`)
    .join(' ')} end`;

const MESSAGES = `${MESSAGE_ROWS}
  where g.club_id = $club and m.active and ${byKind(kind => kind.isShown)}`;

const subject = cut => byKind(kind => jsonRow(kind.subject(cut)));

/** Whether it still stands, and is not said again by a newer one. */
const STANDS = `(${byKind(kind => kind.stands)} and not ${IS_SAID_AGAIN})`;

const IS_NEWS = byKind(kind => kind.isNews);

const IS_MAIL_ONLY = byKind(kind => Boolean(kind.isMailOnly));

const LINKS = byKind(({ link }) => (link ? linksOfMessage(link) : 'null'));

const FIELDS = `
  g.id, g.kind, g.created_at as "createdAt", g.event_id as "eventId", g.poll_id as "pollId",
  g.announcement_id as "announcementId", g.makeup_id as "makeupId",
  ${localeFields('m', 'c')},
  (select token from personal_links
   where event_id = g.event_id and member_id = m.id and ${acceptsReplies('e')}
     and ${byKind(kind => kind.link === 'reply')}) as "replyToken"`;

export const listMessages = (db, memberId, now) =>
  db.many(
    `select ${FIELDS}, ${subject(text => `left(${text}, 1000)`)} as subject,
       ${STANDS} and ${IS_NEWS} as current
     from ${MESSAGES} and g.member_id = $memberId and not ${IS_MAIL_ONLY}
     order by g.created_at desc, g.id limit ${RECENT}`,
    { memberId, now },
  );

/** Those of these messages that their members are still due, with where to send them. */
export const listOutgoing = (db, ids, now) =>
  db.many(
    `select ${FIELDS}, ${subject(text => text)} as subject, ${IS_NEWS} as current,
       g.pushed, g.failing_since as "failingSince", ${LINKS} as links,
       ${jsonRow(`
         select m.id, m.name, m.email, m.mail_preference as "mailPreference",
           array(select push_token from devices
                 where club_id = $club and member_id = m.id and not ${IS_MAIL_ONLY}) as "pushTokens"`)} as member
     from ${MESSAGES} and g.id = any($ids) and ${STANDS}
     order by g.created_at, m.sort_key`,
    { ids, now },
  );
