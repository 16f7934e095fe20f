import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { I18n } from 'i18n-js';
import { dateStyles } from './dateStyles.js';
import { usFormats } from './messages/formats.js';
import { launchMessages } from './messages/launch.js';
import { clockOf, dateOf, toDay } from './time.js';

const i18n = new I18n();

/** Until `words.js` has been loaded, there are only those of the launch. */
export function setMessages(messages) {
  // `store` would copy every one.
  i18n.translations = messages;
}
setMessages(launchMessages);

// Blanks are filled here instead, in one pass, so that a "%{…}" in a member's own
// text stays as it is.
i18n.interpolate = (_, message) => message;
const fill = (message, values) =>
  message.replace(/%\{(\w+)\}/g, (_, name) => values[name]);

// The space is unbreakable.
function twelveHourClock(clock) {
  const [hour, minute] = clock.split(':');
  return `${hour % 12 || 12}:${minute}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

function createWords(language, locale, dateStyle) {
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
    const text = (dateStyle && usFormats[name]) || t(`formats.${name}`);
    return time => format(toDay(time), text, { locale });
  };
  const day = pattern('day');
  const fullDay = pattern('fullDay');
  const clock = dateStyle === 'us12' ? twelveHourClock : text => text;
  const timeOf = time => clock(clockOf(time));
  const withClock = dayOf => time =>
    t('formats.dayTime', { day: dayOf(time), time: timeOf(time) });
  const dayTime = withClock(day);

  return {
    language,
    dateStyle,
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
      clock,
      time: timeOf,
      span: (start, end) =>
        t('formats.span', {
          start: dayTime(start),
          end: dateOf(start) === dateOf(end) ? timeOf(end) : dayTime(end),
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

const usWords = Object.fromEntries(
  dateStyles.map(style => [style, createWords('en', enUS, style)]),
);

/** Messages and date formats in one language. English also follows a device's `dateStyle`. */
export const wordsFor = (language, dateStyle) =>
  (language === 'en' && usWords[dateStyle]) || words[language];
