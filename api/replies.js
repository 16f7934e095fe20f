import { randomUUID } from 'expo-crypto';
import { http } from './http.js';

let tap;

// A request that has timed out may still arrive, after a later one.
function putInOrder(path, reply) {
  tap = { run: tap?.run ?? randomUUID(), number: (tap?.number ?? 0) + 1 };
  return http.put(path, { ...reply, tap });
}

export const sendReply = (eventId, reply) =>
  putInOrder(`/events/${eventId}/response`, reply);

export const enterReply = (eventId, memberId, reply) =>
  putInOrder(`/events/${eventId}/responses/${memberId}`, reply);
