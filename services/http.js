import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { platform } from '../platform/current.js';
import { selectCurrentCode } from '../redux/clubsSlice.js';
import { store } from '../redux/store.js';
import { ApiError } from './ApiError.js';
import { forgetClub } from './forgetClub.js';
import { checkOnline } from './network.js';
import { bearerOf } from './tokens.js';

const TIMEOUT_MS = 15_000;

/**
 * The one client. Calls resolve to the response's data, and reject with an
 * ApiError. They are signed in to the current club, unless their config names
 * another `clubCode`, or null for none.
 */
export const http = axios.create({ timeout: TIMEOUT_MS });

export const anonymously = { clubCode: null };

// A slow 401 may be about a token that a new sign-in has since replaced.
const usedCurrentToken = async ({ clubCode, headers }) =>
  clubCode && headers.getAuthorization() === (await bearerOf(clubCode));

http.interceptors.request.use(async config => {
  const { clubCode = selectCurrentCode(store.getState()) } = config;
  if (config.method !== 'get' && !(await checkOnline()))
    throw new ApiError({ code: 'offline' });
  if (clubCode) config.headers.setAuthorization(await bearerOf(clubCode));
  return { ...config, clubCode, baseURL: platform.apiUrl };
});

http.interceptors.response.use(
  response => response.data,
  async error => {
    if (!axios.isAxiosError(error)) throw error;
    const { status, data } = error.response ?? {};
    if (status === 401 && (await usedCurrentToken(error.config)))
      await forgetClub(error.config.clubCode);
    throw new ApiError({ ...data, status }, error);
  },
);

const unconfirmedKeys = new Map();

/**
 * Posts something new. Until that succeeds, sending the same again carries the
 * same key, so that a double tap or a retry after a time-out makes only one.
 */
export async function create(path, body, { identity = body, ...config } = {}) {
  const request = JSON.stringify([path, identity]);
  if (!unconfirmedKeys.has(request)) unconfirmedKeys.set(request, randomUUID());
  const headers = { 'Idempotency-Key': unconfirmedKeys.get(request) };
  const created = await http.post(path, body, { ...config, headers });
  unconfirmedKeys.delete(request);
  return created;
}
