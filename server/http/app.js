import cors from 'cors';
import express from 'express';
import { APP_PATH } from '../../common/addresses.js';
import { Refusal } from '../../common/Refusal.js';
import { routes } from '../routes/index.js';
import { browserApp } from './browserApp.js';
import { answerError } from './errors.js';
import { dataHeaders, pageHeaders } from './headers.js';
import { mountRoute } from './route.js';

export function createApp(parts) {
  const app = express();
  app.set('trust proxy', parts.trustProxy);
  app.set('etag', false);

  if (parts.origins.length > 0) {
    app.use(
      cors({
        origin: parts.origins,
        exposedHeaders: ['Account-Stamp', 'Content-Disposition', 'Date'],
      }),
    );
  }
  app.use(APP_PATH, pageHeaders(parts), browserApp(parts.appDir));

  app.use(dataHeaders);
  routes.forEach(route => mountRoute(app, route, parts));
  app.get('/', (req, res) => res.redirect(`${APP_PATH}/`));
  app.use((req, res, next) => next(new Refusal('notFound')));
  app.use(answerError(parts.log));
  return app;
}
