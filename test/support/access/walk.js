import { isDeepStrictEqual } from 'node:util';
import { expect } from '@playwright/test';
import { NOT_FOR_AIKO } from '../fullClub.js';
import { routeCases, send } from '../routeCases/index.js';

export const casesFor = (...levels) =>
  routeCases.filter(({ access }) => levels.includes(access));

export const signedInCases = casesFor('member', 'secretariat');

export async function expectRefusal(caller, route, request, status, code) {
  const response = await send(caller, route, request);
  const given = [response.status, response.body.code];
  // Playwright reports each `expect` as a step, which costs as much as the request.
  if (!isDeepStrictEqual(given, [status, code]))
    expect
      .soft(given, `${route} ${JSON.stringify(request)}`)
      .toEqual([status, code]);
}

/** A case's requests with `otherIds` in place of the club's: all, and each alone. */
export function withOtherIds({ requestFor }, club, otherIds) {
  const own = requestFor(club);
  return [
    otherIds,
    ...Object.entries(otherIds).map(([name, id]) => ({ [name]: id })),
  ]
    .map(ids => requestFor(club, ids))
    .filter(request => !isDeepStrictEqual(request, own));
}

/** The text that a case gives when it succeeds, from the top of any list. */
export async function read(caller, { route, requestFor }, club) {
  const { query, ...request } = requestFor(club);
  const { status, bytes, headers } = await send(caller, route, {
    ...request,
    query: { ...query, after: undefined },
  });
  expect.soft(status, `${route} ${bytes}`).toBeLessThan(400);
  expect(headers['cache-control'], route).toBe('no-store');
  return bytes.toString();
}

/** Matches whatever of a full club must never reach Aiko. */
export const secretsOf = ({ hiddenIds }) =>
  new RegExp([NOT_FOR_AIKO, ...Object.values(hiddenIds)].join('|'));
