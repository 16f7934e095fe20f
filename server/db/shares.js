import { Refusal } from '../../common/Refusal.js';
import { createTurns } from '../turns.js';

export const CONNECTIONS = 16;
const CLUBS_CONNECTIONS = 10;
const CLUBS_TRANSACTIONS = 4;

/**
 * A club may hold only some of the pool's connections, and have transactions on fewer.
 * So writes that queue on its lock keep neither other clubs nor its own reads waiting.
 */
export function createShares({ patienceMs = Infinity } = {}) {
  const connections = createTurns(CLUBS_CONNECTIONS);
  const transactions = createTurns(CLUBS_TRANSACTIONS);

  function unlessTooLate(work) {
    const deadline = performance.now() + patienceMs;
    return () => {
      if (performance.now() > deadline) throw new Refusal('unavailable');
      return work();
    };
  }
  return {
    statement: (clubId, work) => connections(clubId, unlessTooLate(work)),
    transaction(clubId, work) {
      const inTime = unlessTooLate(work);
      return transactions(clubId, () => connections(clubId, inTime));
    },
  };
}
