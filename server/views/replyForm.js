import { combine } from '../../common/edits.js';
import { limits } from '../../common/limits.js';
import {
  answerLines,
  answerTo,
  choiceIn,
  isFullFor,
  offerOf,
} from '../../common/questions.js';
import { passesBlank } from '../../common/schemas/check.js';
import { noteSchema } from '../../common/schemas/responses.js';
import { answers } from '../../common/answers.js';
import { linkedAgenda } from './agenda.js';

const savedIn = response => ({
  comment: response?.comment ?? '',
  guests: response?.guests ?? 0,
  answers: response?.answers ?? [],
});

/** What was typed over an older page, laid over the reply as it is now `saved`. */
const caughtUp = ({ typed, shown }, saved) =>
  Object.fromEntries(
    Object.entries(noteSchema.fields).map(([name, field]) => [
      name,
      combine(field, {
        was: shown[name],
        mine: typed[name],
        theirs: saved[name],
      }).mine,
    ]),
  );

/** Bad input in words, by the name of its field or the id of its question. */
const inputProblems = (t, { typed, problems }) =>
  Object.fromEntries(
    Object.entries(problems).map(([path, problem]) => {
      const [, name, at] = /^(\w+)(?:\[(\d+)\]\.number)?/.exec(path);
      return [
        at ? typed.answers[at].questionId : name,
        name === 'answer'
          ? t('delivery.page.choose')
          : t(problem.code, problem),
      ];
    }),
  );

/** The same for a reply that something else got ahead of. */
function conflicts(t, questions, { code, values, current }) {
  if (!current) {
    const full = questions.find(({ choices }) =>
      choices.some(({ id }) => id === values?.choiceId),
    );
    return { [full?.id ?? 'answers']: t(`errors.${code}`, values) };
  }
  const changedTo = value => t('delivery.page.changed', { value });
  const wordings = {
    comment: comment =>
      t(`delivery.page.${comment ? 'commentChanged' : 'commentRemoved'}`, {
        comment,
      }),
    guests: changedTo,
    answers: list =>
      changedTo(
        answerLines(questions, list).join(t('forms.separator')) ||
          t('forms.blank'),
      ),
  };
  return Object.fromEntries(
    Object.entries(current).map(([name, now]) => [name, wordings[name](now)]),
  );
}

function stateOf(t, { event, response }, sent) {
  const saved = savedIn(response);
  if (!sent) return { values: saved, shown: saved, problems: {} };
  const { typed, shown, refusal } = sent;
  return refusal
    ? {
        values: { ...typed, ...caughtUp(sent, saved) },
        shown: saved,
        problems: conflicts(t, event.questions, refusal),
      }
    : {
        values: { ...typed, guests: typed.guests ?? saved.guests },
        shown: { ...shown, guests: shown.guests ?? saved.guests },
        problems: inputProblems(t, sent),
      };
}

function questionField(t, question, response, { values, shown }) {
  const choices = question.choices.map(choice => ({
    id: choice.id,
    label: offerOf(t, response, choice),
    full: isFullFor(response, choice),
  }));
  const [wanted, before] = [values, shown].map(
    reply => answerTo(question, reply.answers) ?? {},
  );
  // A full choice cannot be sent, so the one that it was to replace stands.
  const value = [wanted, before].find(
    answer => !choiceIn({ choices }, answer)?.full,
  );
  return { ...question, choices, value: value ?? {}, shown: before };
}

/**
 * What the reply page's form holds. One that was `sent` comes back with its
 * `problems`, or with the `refusal` that it met.
 */
export function replyForm({ t }, invitation, sent) {
  const { event, response } = invitation;
  const { values, shown, problems } = stateOf(t, invitation, sent);
  const ids = event.questions.map(({ id }) => id);
  return {
    agenda: event.agenda && linkedAgenda(event.agenda),
    answers,
    noteOn: name =>
      passesBlank(noteSchema, name, { [name]: '' }) ? t('forms.optional') : '',
    mostGuests: limits.guests,
    questions: event.questions.map(question =>
      questionField(t, question, response, { values, shown }),
    ),
    values,
    shown,
    problems,
    firstProblem: ['answer', 'answers', ...ids, 'guests', 'comment'].find(
      name => problems[name],
    ),
  };
}
