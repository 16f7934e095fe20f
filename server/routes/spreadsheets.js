import { readFile } from 'node:fs/promises';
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
import { withLeaves } from '../queries/leaves.js';
import { listMembers } from '../queries/members.js';
import { authorize } from '../rights.js';
import { tooHeavy } from '../rules/roster/limits.js';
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
    // It opens its own, once the file is read.
    transaction: false,
    long: 'import',
    tooLarge: tooHeavy,
    handle: async call => importRoster(call, await readFile(call.file.path)),
  },
  {
    route: 'GET /members/export',
    access: 'members.manage',
    query: exportSchema,
    long: 'file',
    async handle(call) {
      const { db, member, now } = call;
      const roster = await listMembers(db, member, clubYear(db.club, now));
      const sheet = rosterWorksheet(
        wordsFor(member.language, member.dateStyle),
        db.club,
        await withLeaves(db, roster),
        await listClubFields(db),
      );
      return spreadsheet(call, { name: sheet.name, sheets: [sheet] });
    },
  },
  {
    route: 'GET /events/:id/export',
    access: 'tallies.read',
    on: theEvent,
    query: exportSchema,
    long: 'file',
    async handle(call) {
      const { db, member, params, now } = call;
      const words = wordsFor(member.language, member.dateStyle);
      const event = await findEvent(db, member, params.id, now);
      // A read holds no lock, so the event may just have changed hands.
      authorize(member, 'tallies.read', event);
      return spreadsheet(call, {
        name: words.t('spreadsheets.repliesFile', {
          date: dateOf(event.startsAt),
        }),
        sheets: [
          replyWorksheet(words, event, await toldApart(db, member, now)),
        ],
      });
    },
  },
];
