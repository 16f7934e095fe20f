import { messages } from '../common/messages/index.js';
import { describeValue, personIn } from './historyValues.js';

/** A sentence may have forms: by `count`, or by what became of the entry's one field. */
function formOf(forms, { about, before, after }) {
  if (typeof forms === 'string') return forms;
  if (forms.other) return about?.count === 1 ? forms.one : forms.other;
  if (Object.values(before ?? {}).includes(null)) return forms.set;
  return Object.values(after ?? {}).includes(null)
    ? forms.cleared
    : forms.changed;
}

const isWorthListing = (field, value) =>
  value === false ? Boolean(field.values) : [value ?? []].flat().length > 0;

/**
 * An entry of the history in words: its `sentence`, one more for each of its
 * `changes`, and the `facts` of a thing that was added or removed.
 */
export function describeEntry(words, entry) {
  const { t, format, language } = words;
  const { action, actorId, memberId, about, before, after, named } = entry;
  const [noun, verb] = action.split('.');
  const { of: nouns, unknown } = messages[language].history;
  // An app may be older than its server, and not know all that it writes.
  const { did = {}, fields = {} } = nouns[noun] ?? {};
  const sentence = formOf(did[verb] ?? unknown, entry);

  const reading = { words, named };
  const fieldOf = name =>
    typeof fields[name] === 'string'
      ? { name, label: fields[name] }
      : { name, ...fields[name] };
  const show = (name, value, manner) =>
    describeValue({ ...reading, ...manner }, fieldOf(name), value);

  function fillBlank(_, name) {
    if (name === 'actor')
      return actorId ? personIn(reading, actorId) : t('history.operator');
    if (name === 'member') return personIn(reading, memberId);

    const field = name.replace(/Before$/, '');
    const value =
      field === name
        ? (about?.[name] ?? after?.[name] ?? before?.[name])
        : before?.[field];
    if (value === undefined) return t('history.erased');
    return name === 'event'
      ? t('history.event', {
          title: format.eventName(value),
          date: format.date(value.startsAt),
        })
      : show(field, value);
  }

  const isChange = Boolean(before && after);
  const side = after ?? before ?? {};
  // What a thing is called is in the sentence, yet its renaming needs a line.
  const isTold = name =>
    sentence.includes(`%{${name}}`) && !(isChange && about?.[name]);
  const untold = Object.keys(fields)
    .filter(name => name in side && !isTold(name))
    .map(fieldOf);

  return {
    sentence: sentence
      .replace(/%\{(\w+)\}/g, fillBlank)
      .replace(/^[a-z]/, first => first.toUpperCase()),
    changes: (isChange ? untold : []).map(({ name, label }) =>
      t('history.changed', {
        label,
        before: show(name, before[name]),
        after: show(name, after[name]),
      }),
    ),
    facts: (isChange ? [] : untold)
      .filter(field => isWorthListing(field, side[field.name]))
      .map(({ name, label }) =>
        t('history.fact', {
          label,
          value: show(name, side[name], { alone: true }),
        }),
      ),
  };
}
