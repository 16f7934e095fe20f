import { limits } from '../../common/limits.js';
import {
  exportSchema,
  rosterImportSchema,
} from '../../common/schemas/spreadsheets.js';
import { dateOf } from '../../common/time.js';
import { wordsFor } from '../../common/words.js';
import { toldApart } from '../actions/namesakes.js';
import { importRoster } from '../actions/rosterImport.js';
import { listClubFields } from '../queries/clubFields.js';
import { findEvent } from '../queries/events.js';
import { listMembers } from '../queries/members.js';
import { authorize } from '../rights.js';
import { clubYear } from '../rules/years.js';
import { replyWorksheet } from '../views/replyWorksheet.js';
import { rosterWorksheet } from '../views/rosterWorksheet.js';
import { spreadsheet } from './responders.js';
import { theEvent } from './subjects.js';

export default [
  {
    route: 'POST /members/import',
    access: 'members.manage',
    upload: { bytes: limits.rosterBytes },
    body: rosterImportSchema,
    // It opens its own, so that no connection waits while the file is read.
    transaction: false,
    handle: ({ db, member, file, body, now }) =>
      importRoster(db, member, file.buffer, body, now),
  },
  {
    route: 'GET /members/export',
    access: 'members.manage',
    query: exportSchema,
    async handle({ db, member, query: { format }, now }) {
      const sheet = rosterWorksheet(
        wordsFor(member.language),
        db.club,
        await listMembers(db, member, clubYear(db.club, now)),
        await listClubFields(db),
      );
      return spreadsheet({ name: sheet.name, format, sheets: [sheet] });
    },
  },
  {
    route: 'GET /events/:id/export',
    access: 'tallies.read',
    on: theEvent,
    query: exportSchema,
    async handle({ db, member, params, query: { format }, now }) {
      const words = wordsFor(member.language);
      const event = await findEvent(db, member, params.id, now);
      // A read holds no lock, so the event may just have changed hands.
      authorize(member, 'tallies.read', event);
      return spreadsheet({
        name: words.t('spreadsheets.repliesFile', {
          date: dateOf(event.startsAt),
        }),
        format,
        sheets: [
          replyWorksheet(words, event, await toldApart(db, member, now)),
        ],
      });
    },
  },
];
