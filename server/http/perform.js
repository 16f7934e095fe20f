import { oncePerKey } from '../actions/idempotency.js';
import { authorize, may } from '../rights.js';

async function handleIfAllowed({ access, on, handle }, call) {
  if (on && !may(call.member, access)) {
    for (const thing of await on(call)) authorize(call.member, access, thing);
  }
  return handle(call);
}

/** A route's result. A `write` is one transaction, and with a `key` is done only once. */
export function perform(route, call, write) {
  if (!write) return handleIfAllowed(route, call);
  return call.db.transaction(db => {
    const inside = { ...call, db };
    const work = () => handleIfAllowed(route, inside);
    return write.key ? oncePerKey(inside, write, work) : work();
  });
}
