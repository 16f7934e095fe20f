import { apiClient } from './client.js';
import { sendOnce, sendUntilAnswered } from './lostAnswers.js';

export const anonymously = { clubCode: null, send: apiClient };

/** For a write that takes no `Idempotency-Key`, and does no harm when repeated. */
export const repeatable = { send: sendUntilAnswered };

/** For a preview, where a lost answer leaves nothing in doubt. */
export const savesNothing = { send: apiClient };

const write = ({ send = sendOnce, ...request }) => send(request);

/**
 * Calls resolve to the response's data, and reject with an ApiError. They are
 * signed in to the current club, unless their config names another `clubCode`.
 * When the answer to a write is lost, they find out what happened first.
 */
export const http = {
  getUri: apiClient.getUri,
  get: apiClient.get,
  put: (url, data, config) =>
    write({ method: 'PUT', url, data, ...repeatable, ...config }),
  post: (url, data, config) => write({ method: 'POST', url, data, ...config }),
  /** What a write to this address would do. */
  preview: (url, data) =>
    write({ method: 'POST', url: `${url}/preview`, data, ...savesNothing }),
  patch: (url, data, config) =>
    write({ method: 'PATCH', url, data, ...config }),
  delete: (url, config) => write({ method: 'DELETE', url, ...config }),
};
