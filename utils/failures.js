import { catalogue } from '../common/errors/catalogue.js';

/** What to tell a member about a failed call, in their language. */
export function describeFailure(
  t,
  { code, status, values, fields },
  fallback = 'errors.serverFault',
) {
  if (code === 'offline') return t('general.offlineBlocked');
  if (code === 'unconfirmed') return t('forms.unconfirmed');
  if (fields) {
    const [problem] = Object.values(fields);
    return t(problem.code, problem);
  }
  return t(
    status < 500 && catalogue[code] ? `errors.${code}` : fallback,
    values,
  );
}

/** Neither a clash, which a form puts to its user as a question, nor their own choice to stop. */
export const isFailure = ({ code, current }) =>
  !current && code !== 'backedOut';

// A status with no code of ours came from something in between, such as a proxy.
export const isRefusal = ({ status, code }) =>
  [400, 403, 404, 409].includes(status) && code !== 'unreachable';

/** Whether the server now denies what a read once returned. */
export const isGone = query => [403, 404].includes(query.error?.status);

/** Why a refused sign-in has ended. The server tells that only of a token that it knew. */
export const endReasonOf = refusal => refusal?.values?.reason ?? 'unknown';

/** Whether a read has nothing to show, and nothing on its way. To draw it as empty would be false. */
export const isMissing = query =>
  query.data === undefined && (query.isPaused || query.isError);
