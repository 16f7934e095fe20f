import { aPoll } from '../polls.js';
import { on } from './parts.js';

const POLL_DETAILS = {
  title: 'Outing',
  description: 'By coach',
  closesAt: '2027-04-12T17:00',
};

export default {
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
};
