import { Refusal } from '../../common/Refusal.js';
import { refusalPage } from './refusalPage.js';

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  // Express's own, for an address that cannot be decoded or served.
  return new Refusal(error.status < 500 ? 'notFound' : 'serverFault');
}

// Express knows an error handler by its four parameters.
// eslint-disable-next-line no-unused-vars
export const answerError = log => (error, req, res, next) => {
  const refusal = refusalFor(error);
  const { status } = refusal;
  const { route } = res.locals;
  // The route's pattern, never the path: paths hold tokens.
  if (status >= 500)
    log.error(
      { err: error.cause ?? error, route: route?.route },
      'request failed',
    );

  if (res.headersSent) res.destroy();
  else if (route ? route.page : req.accepts('json', 'html') === 'html')
    refusalPage(refusal, req)(res);
  else res.status(status).json(refusal);
};
