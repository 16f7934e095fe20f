import { parse } from 'node:querystring';
import { Refusal } from '../../common/Refusal.js';
import { accept } from '../../common/schemas/accept.js';
import { isId } from '../../common/schemas/fields.js';
import { keyedMethods } from '../../common/schemas/outcomes.js';
import { authenticate } from '../actions/sessions.js';
import { may, refusalOf, verbs, verbsOf } from '../rights.js';
import { readClubTime } from '../rules/clubTime.js';
import { networkOf } from '../rules/network.js';
import { accountStamp } from '../views/account.js';
import { bodyReader } from './bodies.js';
import { pageHeaders } from './headers.js';
import { askedLanguage, deviceLocale } from './locale.js';
import { perform } from './perform.js';

/**
 * @typedef {object} Route
 * @property {string} route The method and path, such as `GET /events/:id`.
 * @property {string} access `public`, or the verb of `rights.js` that the caller needs.
 * @property {(call: object) => Promise<object[]>} [on] The things that it acts on, for a
 *   caller who has the verb for only some. Without it, the verb is needed club-wide.
 * @property {string} [noHistory] Why this write leaves no history.
 * @property {boolean} [preview] Only rehearses a write, so has no transaction or history.
 * @property {object} [query] The Yup schema of the query string.
 * @property {object} [body] The Yup schema of the body.
 * @property {{bytes: number}} [upload] Takes a multipart `file` of at most this size.
 * @property {boolean} [page] Speaks HTML: it takes forms, and refuses with a page.
 * @property {boolean} [transaction] Signed-in writes get one, unless this is false.
 * @property {string | (call: object) => string} [long] Its cost grows with its input or
 *   its club: a kind from `longWork/lanes.js`. Its handler also gets `progress`, and may
 *   run in another process.
 * @property {(call: object) => number} [weigh] Long work's bytes, where its input tells them.
 * @property {() => Refusal} [tooLarge] For long work that fits no lane.
 * @property {number} [status]
 * @property {(call: object) => unknown} handle Gets `params`, `query`, `body`,
 *   `file`, `now` and `publicUrl`. Signed in, it also gets `member`, `sessionId`,
 *   `bearer` and the club's `db`; in public, the server's parts, `ip`, `cookies`,
 *   `locale` and a page's `askedLanguage`.
 *   Returns data for JSON, nothing for 204, or a function that writes to `res`.
 */

const ACCESS = ['public', ...verbs];

async function admit({ access, on }, writes, req, parts, now) {
  const [, token] = /^Bearer (.+)$/i.exec(req.headers.authorization) ?? [];
  const { id, club, member } = await authenticate(
    parts,
    token,
    now,
    deviceLocale(req),
  );
  // Before any refusal, which may be the first sign that the account has changed.
  req.res.setHeader('Account-Stamp', accountStamp(member, club, now));
  req.res.setHeader('Date', now.toUTCString());
  if (writes && club.isDemo) throw new Refusal('demo');
  if (!(on ? verbsOf(member).includes(access) : may(member, access)))
    throw refusalOf(access);
  const db = parts.database.forClub(club).actingAs(member, now);
  return { db, member, sessionId: id, bearer: token };
}

function readParam([name, value]) {
  if (name === 'token' && /^[\w-]+$/.test(value)) return [name, value];
  if (!isId(value)) throw new Refusal('notFound');
  return [name, value.toLowerCase()];
}

function readInput({ query, body }, req, club) {
  const context = club && { toClubTime: text => readClubTime(club, text) };
  return {
    params: Object.fromEntries(Object.entries(req.params).map(readParam)),
    query: query && accept(query, req.query, context),
    body: body && accept(body, req.body ?? {}, context),
    file: req.file,
  };
}

const writeOf = ({ method, path, headers }) => ({
  method,
  path,
  key: keyedMethods.includes(method) && headers['idempotency-key'],
});

function respond({ status = 200 }, res, result) {
  if (typeof result === 'function') return result(res);
  return result === undefined
    ? res.status(204).end()
    : res.status(status).json(result);
}

/**
 * The one way in: access, input, transaction and response.
 * @param {Route} route
 */
export function mountRoute(app, route, parts) {
  if (!ACCESS.includes(route.access))
    throw new Error(`${route.route} declares no access`);

  const [method, path] = route.route.split(' ');
  const isPublic = route.access === 'public';
  const writes = method !== 'GET';
  const { transaction = writes && !isPublic && !route.preview } = route;
  const canStartAgain =
    route.long || (!isPublic && (!writes || transaction || route.preview));
  const readBody = bodyReader(route);
  const headers = route.page ? pageHeaders(parts) : [];

  const callerOf = req =>
    isPublic
      ? {
          ...parts,
          ip: networkOf(req.ip),
          locale: deviceLocale(req),
          cookies: parse(req.headers.cookie, '; '),
        }
      : admit(route, writes, req, parts, parts.clock.now());

  app[method.toLowerCase()](path, headers, async (req, res) => {
    res.locals.route = route;
    const caller = await callerOf(req);
    if (readBody) await readBody(req, res, caller.db?.club.id ?? caller.ip);

    const call = {
      ...caller,
      ...readInput(route, req, caller.db?.club),
      publicUrl: parts.publicUrl,
      askedLanguage: route.page && askedLanguage(req),
      // Read once the body is in, so that a slow sender cannot outlast a deadline.
      now: parts.clock.now(),
    };
    // Parsed, JSON can take twenty times its size. Only what the schema kept may wait.
    // eslint-disable-next-line no-param-reassign
    if (!route.page) req.body = undefined;

    const write = transaction && writeOf(req);
    const send = result => respond(route, res, result);
    if (!canStartAgain) return send(await perform(route, call, write));
    return parts.longWork.answer({
      route,
      call,
      write,
      res,
      respond: send,
      readmit: async () => ({
        ...(await callerOf(req)),
        now: parts.clock.now(),
      }),
    });
  });
}
