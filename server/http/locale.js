import {
  languageAmong,
  LOCALE_HEADER,
  readLocale,
} from '../../common/locales.js';

/** What the app says of its device. Other programs need say nothing. */
export function deviceLocale(req) {
  const header = req.get(LOCALE_HEADER);
  return header ? readLocale(header) : undefined;
}

/** For a page with no member known: the language that the app handed on, or else the browser's. */
export const askedLanguage = req =>
  languageAmong(
    [req.body?.language, req.query.language, ...req.acceptsLanguages()].filter(
      tag => typeof tag === 'string',
    ),
  );
