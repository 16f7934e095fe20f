import { PAGE_MARGIN } from '../../common/paper.js';
import { describeAttendance } from '../../common/reports/attendance.js';
import { describeMonth } from '../../common/reports/month.js';
import { monthSchema, periodSchema } from '../../common/schemas/period.js';
import { addresseeSchema } from '../../common/schemas/prints.js';
import { wordsFor } from '../../common/words.js';
import { readNamesakes, toldApart } from '../actions/namesakes.js';
import { findPrintedEvent, readAddressees } from '../actions/prints.js';
import {
  readMarkedReport,
  readMonthReport,
  readPeriodReport,
  withNamesApart,
} from '../actions/reports.js';
import { findDoor } from '../queries/door.js';
import { listMembers } from '../queries/members.js';
import { findVisitor } from '../queries/visitors.js';
import { clubTime } from '../rules/clubTime.js';
import { clubYear } from '../rules/years.js';
import { describeBook } from '../views/print/book.js';
import { describeDoorList } from '../views/print/doorList.js';
import { invitationsOf } from '../views/print/invitations.js';
import { sizes } from '../views/print/measures.js';
import { pagesOf } from '../views/print/pages.js';
import { describeRoster } from '../views/print/roster.js';
import { render } from '../views/render.js';
import { fileOfPeriod, textOfType } from './responders.js';
import { theEvent } from './subjects.js';

const wordsOf = ({ member }) => wordsFor(member.language, member.dateStyle);

function onPaper(call, template, facts) {
  const html = render(`print/${template}`, call.member.language, {
    ...wordsOf(call),
    sizes,
    margin: PAGE_MARGIN,
    club: call.db.club,
    printedAt: clubTime(call.db.club, call.now),
    ...facts,
  });
  return textOfType('text/html', html);
}

const asTables = (call, describe, ...facts) =>
  onPaper(
    call,
    'tables',
    pagesOf(describe(wordsOf(call), call.db.club, ...facts)),
  );

const asReport = async (call, describe, report) =>
  asTables(
    call,
    describe,
    await withNamesApart(call.db, call.member, report, call.now),
  );

/** A route for those with this `access` to an event, whose `handle` gets the event too. */
const ofEvent = (access, handle) => ({
  access,
  on: theEvent,
  async handle(call) {
    const { db, member, params, now } = call;
    return handle(
      call,
      await findPrintedEvent(db, member, access, params.id, now),
    );
  },
});

const prints = [
  {
    route: 'GET /print/events/:id/door',
    ...ofEvent('door.keep', async (call, event) => {
      const { db, member, now } = call;
      const door = await findDoor(db, member, event.id, now);
      const people = (await toldApart(db, member, now))(door.people);
      return asTables(
        call,
        describeDoorList,
        { ...door, people },
        event.tally?.meals,
      );
    }),
  },
  {
    route: 'GET /print/events/:id/visitors/:visitorId',
    ...ofEvent('door.keep', async (call, event) =>
      onPaper(call, 'certificate', {
        event,
        visitor: await findVisitor(call.db, event.id, call.params.visitorId),
      }),
    ),
  },
  {
    route: 'GET /print/events/:id/invitations',
    query: addresseeSchema,
    ...ofEvent('events.manage', async (call, event) => {
      const { db, member, query, now } = call;
      const addressees = await readAddressees(db, event, query.memberId);
      const namesakes = await readNamesakes(db, member, now);
      return onPaper(
        call,
        'invitations',
        invitationsOf(event, addressees, namesakes, member.dateStyle),
      );
    }),
  },
  {
    route: 'GET /print/book',
    access: 'reports.read',
    query: periodSchema,
    async handle(call) {
      const { db, member, query, now } = call;
      const report = await readMarkedReport(db, member, query, now);
      return asReport(call, describeBook, report);
    },
  },
  {
    route: 'GET /print/report',
    access: 'reports.read',
    query: periodSchema,
    async handle(call) {
      const { db, member, query, now } = call;
      const report = await readPeriodReport(db, member, query, now);
      return asReport(call, describeAttendance, report);
    },
  },
  {
    route: 'GET /print/month',
    access: 'reports.read',
    query: monthSchema,
    async handle(call) {
      const { db, member, query, now } = call;
      const report = await readMonthReport(db, member, query.month, now);
      return asReport(call, describeMonth, report);
    },
  },
  {
    route: 'GET /print/roster',
    access: 'members.manage',
    async handle(call) {
      const { db, member, now } = call;
      const members = await listMembers(db, member, clubYear(db.club, now));
      return asTables(
        call,
        describeRoster,
        members.filter(({ active }) => active),
      );
    },
  },
];

export default prints.map(route => ({ ...route, long: fileOfPeriod }));
