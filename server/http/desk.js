import compression from 'compression';
import express from 'express';

/** The app's browser build. Every address that is not a file opens the app. */
export function desk(appDir) {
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
  return router;
}
