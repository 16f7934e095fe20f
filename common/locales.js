import { dateStyles } from './dateStyles.js';
import { languages } from './launchWords.js';

/** The first language that Tsudoi speaks among tags such as `ja-JP`, if there is one. */
export const languageAmong = (tags, spoken = languages) =>
  tags
    .map(tag => tag.toLowerCase().split('-')[0])
    .find(language => spoken.includes(language));

/** How a device tells the server its language and date style: `ja`, or `en us12`. */
export const LOCALE_HEADER = 'Device-Locale';

export const writeLocale = ({ language = 'other', dateStyle }) =>
  dateStyle ? `${language} ${dateStyle}` : language;

export function readLocale(header) {
  const [language, dateStyle] = header.split(' ');
  return {
    language: languageAmong([language]) ?? null,
    dateStyle: dateStyles.includes(dateStyle) ? dateStyle : null,
  };
}
