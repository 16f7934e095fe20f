import { resolve } from 'node:path';
import compression from 'compression';
import express from 'express';

const NO_BUILD =
  'The app has not been built. Run "npm run build" on the server, then reload this page.';

/** The app's browser build. Every address that is not a file opens the app. */
export function browserApp(appDir) {
  const router = express.Router();
  const hashed = folder =>
    express.static(`${appDir}/${folder}`, {
      immutable: true,
      maxAge: '1y',
      fallthrough: false,
    });

  router.use(compression());
  router.use('/_expo', hashed('_expo'));
  router.use('/assets', hashed('assets'));
  router.use(express.static(appDir, { index: false }));
  router.get('/{*screen}', (req, res) =>
    res.sendFile('index.html', {
      root: appDir,
      headers: { 'Cache-Control': 'no-cache' },
    }),
  );
  router.use((error, req, res, next) =>
    error.code === 'ENOENT' && error.path === resolve(appDir, 'index.html')
      ? res.status(404).type('text').send(NO_BUILD)
      : next(error),
  );
  return router;
}
