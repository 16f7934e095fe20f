import { once } from 'node:events';
import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import { advising } from './failures.js';

const GRACE_MS = 20_000;

/**
 * Classes whose objects start out with Express's prototypes. It would otherwise swap
 * them in on every request, which makes all of Node's code for HTTP run slowly.
 */
function classesFor(app) {
  class Request extends IncomingMessage {}
  class Response extends ServerResponse {}
  Object.assign(app, {
    request: Object.setPrototypeOf(Request.prototype, app.request),
    response: Object.setPrototypeOf(Response.prototype, app.response),
  });
  return { IncomingMessage: Request, ServerResponse: Response };
}

/** Serves `app`. Returns a function that finishes the requests in hand and closes. */
export async function listen(app, { port, host }) {
  // A proxy must be the one to close an idle connection, or it may send a request
  // down one that is just closing. Caddy keeps them for two minutes.
  const listener = createServer(
    { keepAliveTimeout: 130_000, ...classesFor(app) },
    app,
  );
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
