import assert from 'node:assert/strict';
import { monthOf } from '../../../../common/periods.js';
import { clubDate } from '../time.js';

export default {
  sendMonthReport: {
    weight: 1,
    given: {},
    says: () => 'The month’s report goes to the district',
    async run({ now }, { secretary }) {
      const [earlier, report] = await Promise.all(
        [-1, 0].map(shift => {
          const month = monthOf(clubDate(now), shift).from.slice(0, 7);
          return secretary.get(`/reports/month?month=${month}`);
        }),
      );
      const { month, joined, left, membersAtEnd } = report;
      assert.equal(
        earlier.membersAtEnd + joined.length - left.length,
        membersAtEnd,
      );
      await secretary.put('/reports/month/sent', { month, sent: true });
    },
  },
};
