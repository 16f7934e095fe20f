import express from 'express';
import expressStaticGzip from 'express-static-gzip';
import { APP_PATH } from '../../common/addresses.js';

const NO_BUILD =
  'The app has not been built. Run "npm run build" on the server, then reload this page.';

const HASHED = { immutable: true, maxAge: '1y', fallthrough: false };
const NEVER_STALE = {
  setHeaders: res =>
    res.set({
      'Cache-Control': 'no-cache',
      'Service-Worker-Allowed': APP_PATH,
    }),
};

/** The app's browser build. Every address that is not a file opens the app. */
export function browserApp(appDir) {
  const router = express.Router();
  const filesIn = (folder, serveStatic) =>
    expressStaticGzip(`${appDir}${folder}`, {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic,
    });
  const named = filesIn('', NEVER_STALE);

  for (const folder of ['/_expo', '/assets'])
    router.use(folder, filesIn(folder, HASHED));
  router.get(
    '/{*screen}',
    named,
    (req, res, next) => {
      // eslint-disable-next-line no-param-reassign -- Express's way to rewrite an address.
      req.url = '/index.html';
      named(req, res, next);
    },
    (req, res) => res.status(404).type('text').send(NO_BUILD),
  );
  return router;
}
