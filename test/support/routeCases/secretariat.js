import { aMeeting } from '../clubs.js';
import { aNotice } from '../documents.js';
import { aPoll } from '../polls.js';
import { bare, on, REPLY, VISIT, YEAR } from './parts.js';

const MEMBER = {
  name: 'Daichi',
  kana: 'だいち',
  position: 'Treasurer',
  phone: '090-5550-0102',
  email: 'daichi@example.org',
  role: 'member',
  active: true,
  exemptFromAttendance: false,
  usuallyAbsent: false,
  kind: 'member',
  duties: ['door'],
  joinedOn: '2020-07-01',
  leftOn: null,
  rejoinedOn: null,
  memberNumber: null,
  perfectSince: 2020,
};
const filling = fieldId => [{ fieldId, value: 'Harbour Tea' }];
const correction = ({ spareMember }) => ({
  params: [spareMember],
  json: {
    periods: [
      { kind: 'honorary', from: '2020-07-01', to: null, endUnknown: false },
    ],
    amendSheets: true,
    was: { amendSheets: false },
  },
});
const HANDOVER = {
  successorId: null,
  name: 'Nao',
  kana: 'なお',
  kind: 'staff',
  stays: true,
  ownEmail: 'own@example.org',
};
const POLL_DETAILS = {
  title: 'Outing',
  description: 'By coach',
  closesAt: '2027-04-12T17:00',
};

const committeeOf = ({ member }) => ({
  name: 'Youth',
  sortOrder: 1,
  year: 2026,
  refuseDoubles: false,
  members: [{ memberId: member, role: 'chair' }],
});

const retiring = ({ spareCommittee }) => ({
  params: [spareCommittee],
  json: { atYearEnd: false },
});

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
  'GET /todo': bare,
  'GET /history': ({ event, member, historyEntry }) => ({
    query: {
      eventId: event,
      memberId: member,
      partOf: historyEntry,
      after: historyEntry,
    },
  }),
  'PATCH /club': () => ({
    json: {
      name: 'New name',
      language: 'en',
      fiscalYearStartMonth: 7,
      makeupWindowDays: 30,
      officeEmail: 'office@example.org',
      officePhone: '03-1111-0000',
      officeFax: '03-1111-0001',
      exemptCountWhenPresent: true,
      was: { fiscalYearStartMonth: 7 },
      chairsManage: false,
    },
  }),

  'GET /club/fields': () => ({}),
  'PATCH /club/fields/:id': ({ spareField }) => ({
    params: [spareField],
    json: { name: 'Telefax', was: { name: 'Fax' } },
  }),
  'DELETE /club/fields/:id': on('spareField'),
  'POST /club/fields': () => ({ json: { name: 'Birthday' } }),
  'POST /members': ({ clubField }) => ({
    json: { ...MEMBER, fields: filling(clubField), refuseDoubles: false },
  }),
  'PATCH /members/:id': ({ spareMember, clubField }) => ({
    params: [spareMember],
    json: { ...MEMBER, fields: filling(clubField), was: { position: null } },
  }),
  'PATCH /members/:id/periods': correction,
  'POST /members/:id/periods/preview': correction,
  'POST /members/:id/never-member': on('spareMember'),
  'POST /members/:id/never-member/preview': on('spareMember'),
  'GET /members/:id/attendance': ({ member }) => ({
    params: [member],
    query: YEAR,
  }),
  'GET /members/:id/leaves': on('member'),
  'POST /members/:id/leaves': ({ member }) => ({
    params: [member],
    json: { ...YEAR, refuseDoubles: false },
  }),
  'DELETE /members/:id/leaves/:leaveId': on('member', 'leave'),
  'GET /members/export': () => ({ query: { format: 'csv' } }),
  'POST /members/import': () => ({
    multipart: {
      commit: true,
      columns: 'name,email',
      encoding: 'UTF-8',
      dateOrder: 'dmy',
      sheet: '',
      digest: '',
      keepColumns: true,
      year: 2026,
      answers: {},
    },
    file: {
      name: 'roster.csv',
      type: 'text/csv',
      content: 'Name,E-mail\nEmi,emi@example.org',
    },
  }),
  'POST /committees': ids => ({ json: committeeOf(ids) }),
  'PATCH /committees/:id': ids => ({
    params: [ids.committee],
    json: { ...committeeOf(ids), was: { sortOrder: 1 } },
  }),
  'POST /committees/:id/retire/preview': retiring,
  'POST /committees/:id/retire': retiring,
  'POST /committees/:id/restore': on('spareCommittee'),
  'PATCH /seats': ({ member, spareCommittee }) => ({
    json: {
      year: 2027,
      from: '2027-07-01',
      officers: { members: [{ memberId: member, role: 'President' }] },
      committees: [{ id: spareCommittee, members: [{ memberId: member }] }],
      was: {},
    },
  }),
  'POST /members/:id/handover/preview': ({ spareSecretary, member }) => ({
    params: [spareSecretary],
    json: { ...HANDOVER, successorId: member, name: null },
  }),
  'POST /members/:id/handover': ({ spareSecretary }) => ({
    params: [spareSecretary],
    json: HANDOVER,
  }),
  'DELETE /committees/:id': on('spareCommittee'),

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
  'GET /events/:id/attendance': on('heldEvent'),
  'PUT /events/:id/attendance': ({ heldEvent, member }) => ({
    params: [heldEvent],
    json: {
      seenStatus: 'held',
      records: [
        {
          memberId: member,
          result: 'excused',
          exempt: false,
          seenArrived: false,
        },
      ],
    },
  }),
  'GET /reports/attendance': () => ({ query: { ...YEAR, format: 'csv' } }),
  'GET /reports/book': () => ({ query: { ...YEAR, format: 'csv' } }),
  'GET /makeups/suggestions': () => ({}),
  'GET /reports/month': () => ({ query: { month: '2027-03', format: 'csv' } }),
  'PUT /reports/month/sent': () => ({ json: { month: '2027-03', sent: true } }),
  'GET /reports/bulletin': ({ heldEvent }) => ({
    query: { eventId: heldEvent },
  }),

  // Members' routes, with the fields that are the secretariat's.
  'GET /makeups': ({ makeup }) => ({ query: { scope: 'club', after: makeup } }),
  'GET /makeups/preview': ({ member }) => ({
    query: { date: VISIT.date, memberId: member, approve: true },
  }),
  'POST /makeups': ({ member }) => ({
    json: { ...VISIT, memberId: member, approve: true },
  }),

  'POST /makeups/:id/approve': on('makeup'),
  'POST /makeups/:id/reject': ({ makeupToReject }) => ({
    params: [makeupToReject],
    json: { reason: 'No card' },
  }),
  'POST /makeups/:id/reopen': on('approvedMakeup'),

  'POST /polls': ({ committee }) => ({
    json: aPoll({ ...POLL_DETAILS, committeeId: committee }),
  }),
  'PATCH /polls/:id': ({ poll }) => ({
    params: [poll],
    json: { ...POLL_DETAILS, was: { description: null } },
  }),
  'DELETE /polls/:id': on('sparePoll'),
  'POST /polls/:id/invite': on('poll'),
  'POST /polls/:id/fix': ({ pollToFix, candidateToFix }) => ({
    params: [pollToFix],
    json: { candidateId: candidateToFix },
  }),

  'POST /announcements': ({ document, event }) => ({
    json: aNotice({
      attachmentIds: [document],
      linkFiles: true,
      committeeId: null,
      eventId: event,
    }),
  }),
  'GET /announcement-audience': ({ committee }) => ({
    query: { committeeId: committee, eventId: '' },
  }),
  'PATCH /announcements/:id': ({ notice, document }) => ({
    params: [notice],
    json: aNotice({
      attachmentIds: [document],
      linkFiles: true,
      keepFileIds: [],
      notifyAgain: false,
      was: { attachmentIds: [] },
    }),
  }),
  'DELETE /announcements/:id': ({ spareNotice }) => ({
    params: [spareNotice],
    query: { keepFiles: true },
  }),
  'GET /announcements/:id/unread': on('notice'),
  'POST /documents': ({ event }) => ({
    multipart: {
      title: 'Menu',
      category: 'material',
      fileName: 'menu.pdf',
      committeeId: '',
      eventId: event,
      purpose: 'notice',
    },
    file: { name: 'menu.pdf', type: 'application/pdf', content: '%PDF-1.4' },
  }),
  'PATCH /documents/:id': ({ document, event }) => ({
    params: [document],
    json: {
      title: 'Menu',
      category: 'newsletter',
      place: { eventId: event },
      was: {},
    },
  }),
  'POST /documents/:id/preview': ({ document, committee }) => ({
    params: [document],
    json: {
      title: 'Menu',
      category: 'other',
      place: { committeeId: committee },
      was: {},
    },
  }),
  'DELETE /documents/:id': on('spareDocument'),
};
