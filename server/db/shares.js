import { Refusal } from '../../common/Refusal.js';
import { createTurns } from '../turns.js';

export const CONNECTIONS = 16;

/**
 * A club may hold half of the pool's connections, and have transactions on half of those.
 * So writes that queue on its lock keep neither other clubs nor its own reads waiting.
 */
export function createShares({ patienceMs = Infinity } = {}) {
  const connections = createTurns(CONNECTIONS / 2);
  const transactions = createTurns(CONNECTIONS / 4);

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
