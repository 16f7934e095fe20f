import { aMeeting } from '../clubs.js';
import { on, REPLY } from './parts.js';

const gatheringOf = ({ committee }) => ({
  type: 'committee',
  committeeId: committee,
  title: 'Planning',
  place: 'Town Hall',
  agenda: 'The budget',
  number: 12,
  questions: [
    {
      id: null,
      kind: 'choice',
      label: 'Travel',
      choices: [{ label: 'Bus', limit: 9 }],
    },
  ],
  countsForAttendance: false,
  countsAsMakeup: false,
  expectSilent: true,
  reminderOffsetsHours: [24],
});

const eventOf = ids =>
  aMeeting({ ...gatheringOf(ids), inviteAt: '2027-04-05T08:00' });

const editing = ids => ({
  params: [ids.eventToEdit],
  json: {
    ...eventOf(ids),
    was: { agenda: null },
    scope: 'following',
    ticks: [{ eventId: ids.eventToEdit, detail: 'place' }],
    renumber: true,
    answerDecisions: [{ question: 'Travel', choice: 'Bus', keep: true }],
    digest: null,
  },
});

const cancelling = ({ spareEvent }) => ({
  params: [spareEvent],
  json: { scope: 'one', digest: null },
});

export default {
  'GET /next-number': ({ committee }) => ({
    query: {
      type: 'committee',
      committeeId: committee,
      startsAt: '2027-05-01T12:30',
    },
  }),
  'POST /events': ids => ({
    json: { ...eventOf(ids), takesNextNumber: false, refuseDoubles: false },
  }),
  'PATCH /events/:id': editing,
  'POST /events/:id/preview': editing,
  'POST /events/:id/cancel/preview': cancelling,
  'POST /events/:id/cancel': cancelling,
  'POST /event-series': ids => ({
    json: {
      ...gatheringOf(ids),
      takesNextNumber: false,
      from: '2027-05-01',
      until: '2027-05-31',
      weekday: 2,
      everyWeeks: null,
      weeksOfMonth: [1, 3],
      startTime: '12:30',
      endTime: '13:30',
      deadlineHoursBefore: 24,
      inviteDaysBefore: 7,
      skipDates: ['2027-05-04'],
      refuseDoubles: false,
    },
  }),
  'POST /events/:id/remind': on('event'),
  'POST /events/:id/invite': on('event'),
  'GET /events/:id/export': ({ event }) => ({
    params: [event],
    query: { format: 'csv' },
  }),
  'PUT /events/:id/responses/:memberId': ({ event, member }) => ({
    params: [event, member],
    json: REPLY,
  }),
};
