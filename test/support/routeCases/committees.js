import { on } from './parts.js';

const HANDOVER = {
  successorId: null,
  name: 'Nao',
  kana: 'なお',
  kind: 'staff',
  stays: true,
  ownEmail: 'own@example.org',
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

export default {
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
};
