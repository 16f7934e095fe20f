import { catalogue } from '../errors/catalogue.js';

const pick = (entries, language) =>
  Object.fromEntries(
    Object.entries(entries).map(([name, entry]) => [name, entry[language]]),
  );

/** These topics and the refusals, as i18n-js takes them. */
export function byLanguage(topics) {
  const inLanguage = language => ({
    ...pick(topics, language),
    errors: pick(catalogue, language),
  });
  return { en: inLanguage('en'), ja: inLanguage('ja') };
}
