import { limits } from '../../common/limits.js';
import { hearsOfEvent, hearsOfNotice, hearsOfPoll } from './audience.js';
import { isReaderOf } from './documentFields.js';

const FILE_LIFE = `interval '${limits.fileLinkDays} days'`;

/**
 * What each kind of personal link stands for, and when it ends, as SQL. All of a
 * member's links also end with their access: `endAccess` deletes them.
 * - `columns`: those that name its thing.
 * - `things`: selects them for a message `g`, with whatever else its mail says of each.
 * - `rows`: joins the thing to a link `l` and its member `m`.
 * - `ends`: each refusal with its condition. The first that holds is the reason given.
 */
export const LINKS = {
  reply: {
    columns: ['event_id'],
    things: 'select g.event_id',
    rows: 'left join events e on e.id = l.event_id',
    ends: {
      eventDeleted: 'e.id is null',
      noLongerAddressed: `not ${hearsOfEvent('e', 'm')}`,
    },
  },
  poll: {
    columns: ['poll_id'],
    things: 'select g.poll_id',
    rows: 'left join polls p on p.id = l.poll_id',
    ends: {
      pollWithdrawn: 'p.id is null',
      noLongerAddressed: `not ${hearsOfPoll('p', 'm')}`,
    },
  },
  file: {
    columns: ['announcement_id', 'document_id', 'issued_at'],
    things: `
      select t.announcement_id, t.document_id, g.created_at as issued_at,
        d.title, g.created_at + ${FILE_LIFE} as "endsAt"
      from announcements a
      join announcement_attachments t on t.announcement_id = a.id
      join documents d on d.id = t.document_id
      left join events its_event on its_event.id = d.event_id
      join members reader on reader.id = g.member_id
      where a.id = g.announcement_id and a.link_files and ${isReaderOf('d', 'its_event', 'reader')}
      order by t.position`,
    rows: `
      left join announcements a on a.id = l.announcement_id
      left join announcement_attachments t on t.announcement_id = a.id and t.document_id = l.document_id
      left join documents d on d.id = t.document_id
      left join events its_event on its_event.id = d.event_id`,
    ends: {
      noticeWithdrawn: 'a.id is null',
      fileWithdrawn: 'd.id is null',
      noLongerAddressed: `not (${hearsOfNotice('a', 'm')} and ${isReaderOf('d', 'its_event', 'm')})`,
      fileNeedsSignIn: 'not a.link_files',
      linkExpired: `l.issued_at + ${FILE_LIFE} <= $now`,
    },
  },
};
