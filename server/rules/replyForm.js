import { mixed } from 'yup';
import { isSame } from '../../common/edits.js';
import { limits } from '../../common/limits.js';
import { record } from '../../common/schemas/fields.js';
import { noteSchema } from '../../common/schemas/responses.js';

// The reply page has no script, so its form is flat. Beside each field it carries
// what the page showed there. A question's fields end in its place on the page.

const PLACES = [...Array(limits.questions).keys()];
const OF_A_QUESTION = [
  'question',
  'choice',
  'number',
  'shownChoice',
  'shownNumber',
];
const NAMES = [
  'answer',
  'comment',
  'guests',
  'shownComment',
  'shownGuests',
  ...PLACES.flatMap(n => OF_A_QUESTION.map(name => name + n)),
];

// A browser sends each line break as two characters.
const asTyped = mixed().transform(value =>
  typeof value === 'string' ? value.replaceAll('\r\n', '\n').trim() : value,
);

/** It judges nothing, so that a refused form can come back as it was typed. */
export const formSchema = record(
  Object.fromEntries(NAMES.map(name => [name, asTyped])),
);

const answersIn = (form, choice, number) =>
  PLACES.map(n => ({
    questionId: form[`question${n}`],
    choiceId: form[choice + n] || undefined,
    number: form[number + n] || undefined,
  })).filter(answer => answer.choiceId || answer.number);

/** A form as two replies: the one that was `typed`, and the one that was `shown`. */
export const readForm = form => ({
  typed: {
    answer: form.answer,
    comment: form.comment,
    guests: form.guests || undefined,
    answers: answersIn(form, 'choice', 'number'),
  },
  shown: {
    comment: form.shownComment,
    guests: form.shownGuests,
    answers: answersIn(form, 'shownChoice', 'shownNumber'),
  },
});

/**
 * A field left as the page showed it is no change, so an old page undoes nothing.
 * Only the guests that a `saved` Absent took off come back with it.
 */
export function editIn(reply, onPage, saved) {
  const shown = saved?.answer === 'absent' ? { ...onPage, guests: 0 } : onPage;
  const changed = Object.keys(noteSchema.fields).filter(
    name => !isSame(noteSchema.fields[name], reply[name], shown[name]),
  );
  const changesOf = values =>
    Object.fromEntries(
      changed
        .filter(name => values[name] !== undefined)
        .map(name => [name, values[name]]),
    );
  return { answer: reply.answer, ...changesOf(reply), was: changesOf(shown) };
}
