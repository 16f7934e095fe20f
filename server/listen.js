import { once } from 'node:events';
import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import { advising } from './failures.js';

const GRACE_MS = 20_000;
const SLOWEST_UPLOAD_MS = 1_800_000;

/**
 * A class whose objects start out with Express's `request` or `response` as their
 * prototype. Express would otherwise swap it in each time, which slows all of Node's HTTP.
 */
function classFor(app, name, Base) {
  const Class = class extends Base {};
  Object.assign(app, {
    [name]: Object.setPrototypeOf(Class.prototype, app[name]),
  });
  return Class;
}

export const listenerFor = app =>
  createServer(
    {
      // A proxy must be the one to close an idle connection, or it may send a request
      // down one that is just closing. Caddy keeps them for two minutes.
      keepAliveTimeout: 130_000,
      requestTimeout: SLOWEST_UPLOAD_MS,
      IncomingMessage: classFor(app, 'request', IncomingMessage),
      ServerResponse: classFor(app, 'response', ServerResponse),
    },
    app,
  );

/** Serves `app`. Returns a function that finishes the requests in hand and closes. */
export async function listen(app, { port, host }) {
  const listener = listenerFor(app);
  await once(listener.listen(port, host), 'listening').catch(
    advising('Check PORT and HOST, and that Tsudoi is not running already.'),
  );

  return async () => {
    // Connections that are busy now would otherwise be kept alive afterwards.
    listener.prependListener('request', (req, res) =>
      res.setHeader('Connection', 'close'),
    );
    listener.keepAliveTimeout = 1;
    const late = setTimeout(() => listener.closeAllConnections(), GRACE_MS);
    await once(listener.close(), 'close');
    clearTimeout(late);
  };
}
