import axios from 'axios';
import { LOCALE_HEADER, writeLocale } from '../common/locales.js';
import { platform } from '../platform/current.js';
import { selectCurrentCode } from '../redux/clubsSlice.js';
import { selectDeviceLanguage } from '../redux/preferencesSlice.js';
import { store } from '../redux/store.js';
import { ApiError } from './ApiError.js';
import { refuseIfOffline } from './network.js';
import { bearerOf } from './tokens.js';

const TIMEOUT_MS = 15_000;

/** For a call that is watched as it goes. Enough for 20 MB over a poor mobile connection. */
export const LONGEST_CALL_MS = 1_800_000;

/** One request and its answer. With a `clubCode` of null, it is not signed in. */
export const apiClient = axios.create({ timeout: TIMEOUT_MS });

let hearAnswer = () => {};

/** `listener` gets each of the server's answers, before whoever asked for it. */
export function watchAnswers(listener) {
  hearAnswer = listener;
}

apiClient.interceptors.request.use(async config => {
  const { clubCode = selectCurrentCode(store.getState()) } = config;
  if (config.method !== 'get') await refuseIfOffline();
  if (clubCode) config.headers.setAuthorization(await bearerOf(clubCode));
  config.headers.set(
    LOCALE_HEADER,
    writeLocale({
      language: selectDeviceLanguage(store.getState()),
      dateStyle: platform.dateStyle,
    }),
  );
  return { ...config, clubCode, baseURL: platform.apiUrl };
});

apiClient.interceptors.response.use(
  async response => {
    await hearAnswer(response);
    return response.data;
  },
  async error => {
    if (!axios.isAxiosError(error)) throw error;
    const { status, data } = error.response ?? {};
    if (error.response) await hearAnswer(error.response);
    throw new ApiError({ ...data, status }, error);
  },
);
