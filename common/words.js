import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { I18n } from 'i18n-js';
import { messages } from './messages/index.js';
import { clockOf, dateOf, toDay } from './time.js';

const i18n = new I18n(messages);

// Blanks are filled here instead, in one pass, so that a "%{…}" in a member's own
// text stays as it is.
i18n.interpolate = (_, message) => message;
const fill = (message, values) =>
  message.replace(/%\{(\w+)\}/g, (_, name) => values[name]);

function createWords(language, locale) {
  const lookUp = (key, count) => i18n.t(key, { count, locale: language });
  // Looking up is slow, and a screen or a mailing asks for the same few many times.
  const known = {};
  function t(key, values = {}) {
    if (values.count !== undefined)
      return fill(lookUp(key, values.count), values);
    known[key] ??= lookUp(key);
    return fill(known[key], values);
  }
  const pattern = name => {
    const text = t(`formats.${name}`);
    return time => format(toDay(time), text, { locale });
  };
  const day = pattern('day');
  const fullDay = pattern('fullDay');
  const withClock = dayOf => time =>
    t('formats.dayTime', { day: dayOf(time), time: clockOf(time) });
  const dayTime = withClock(day);

  return {
    language,
    t,
    format: {
      day,
      dayTime,
      date: pattern('date'),
      fullDay,
      fullDayTime: withClock(fullDay),
      month: pattern('month'),
      shortMonth: pattern('shortMonth'),
      weekday: pattern('weekday'),
      time: clockOf,
      span: (start, end) =>
        t('formats.span', {
          start: dayTime(start),
          end: dateOf(start) === dateOf(end) ? clockOf(end) : dayTime(end),
        }),
      eventName: ({ title, number }) =>
        number ? t('formats.numbered', { title, number }) : title,
      rate: (rate, places = 1) =>
        rate === null ? '—' : `${rate.toFixed(places)}%`,
    },
  };
}

const words = { en: createWords('en', enUS), ja: createWords('ja', ja) };

export const languages = Object.keys(words);

/** Messages and date formats in one language. */
export const wordsFor = language => words[language];
