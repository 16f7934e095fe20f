import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { withServer, withSite } from './release.js';

/** A way to PostgreSQL that can fail, so that PostgreSQL itself need not. */
async function openRelay(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  const keep = socket => {
    sockets.add(socket);
    return socket
      .on('error', () => {})
      .on('close', () => sockets.delete(socket));
  };
  const pass = near =>
    keep(near)
      .pipe(
        keep(connect({ host: hostname, port: port || 5432, noDelay: true })),
      )
      .pipe(near);
  const cut = () => sockets.forEach(socket => socket.destroy());

  // It keeps its port throughout, or a parallel test might take it.
  let receive = pass;
  const listener = createServer({ allowHalfOpen: true, noDelay: true }, near =>
    receive(near),
  );
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  return {
    url: Object.assign(new URL(databaseUrl), {
      host: `127.0.0.1:${listener.address().port}`,
    }).href,
    /** As when PostgreSQL stops: connections end, and new ones are turned away. */
    refuse() {
      receive = near => near.resetAndDestroy();
      cut();
    },
    /** As when a cable is pulled: neither end hears again, not even of a close. */
    goSilent() {
      receive = keep;
      sockets.forEach(socket => socket.unpipe());
    },
    /** New connections work again. */
    recover() {
      receive = pass;
    },
    close() {
      listener.close();
      cut();
    },
  };
}

/** As `withRelease`, but the server reaches its database through `relay`. */
export const withRelayedRelease = work =>
  withSite(async site => {
    const relay = await openRelay(site.databaseUrl);
    return withServer({ ...site, relay, databaseUrl: relay.url }, work).finally(
      relay.close,
    );
  });
