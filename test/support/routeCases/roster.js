import { on, YEAR } from './parts.js';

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

export default {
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
};
