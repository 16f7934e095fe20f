import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { subjectOf } from '../../common/schemas/questions.js';

// An id stands for one meaning. It stays with its label, wherever that is moved.
// New words get a new id, unless the editor has said that they mean the same.

const withoutIds = (questions = []) =>
  questions.map(({ kind, label, choices }) => [
    kind,
    label,
    choices.map(choice => [choice.label, choice.limit]),
  ]);

export const askAlike = (event, other) =>
  isDeepStrictEqual(withoutIds(event.questions), withoutIds(other.questions));

/** The label that each id had. Other meetings of a series have the labels, but not the ids. */
export const labelsById = questions =>
  new Map(
    questions
      .flatMap(question => [question, ...question.choices])
      .map(({ id, label }) => [id, label]),
  );

const named = (items, label) => items.find(item => item.label === label);

/** Which of the `wanted` an `old` one of the `stored` questions or choices has become. */
const successorOf = (old, stored, wanted, labels) =>
  named(wanted, old.label) ??
  wanted.find(
    ({ id, label }) => labels.get(id) === old.label && !named(stored, label),
  );

/** The `wanted` questions as they are stored, in place of any that were. */
export function withIds(wanted, { stored = [], labels, decisions = [] } = {}) {
  const kept = decisions.filter(({ keep }) => keep).map(subjectOf);
  const formerOf = (item, olds, items) =>
    olds.find(
      old =>
        old.kind === item.kind &&
        successorOf(old, olds, items, labels) === item,
    );
  const idFor = (item, old, subject) =>
    old && (old.label === item.label || kept.includes(subjectOf(subject)))
      ? old.id
      : randomUUID();

  return wanted.map(asked => {
    const former = formerOf(asked, stored, wanted);
    const question = former?.label;
    return {
      ...asked,
      id: idFor(asked, former, { question }),
      choices: asked.choices.map(choice => {
        const old = formerOf(choice, former?.choices ?? [], asked.choices);
        const id = idFor(choice, old, { question, choice: old?.label });
        return { ...choice, id };
      }),
    };
  });
}

function changesOf(old, next, count) {
  if (count === 0) return [];
  if (!next) return [{ change: 'removed' }];
  if (next.kind !== old.kind) return [{ change: 'kind' }];
  const isOverfull = next.limit && next.limit < count;
  return [
    next.label !== old.label && { change: 'reworded', to: next.label },
    next.limit !== old.limit &&
      isOverfull && { change: 'limit', to: next.limit },
  ].filter(Boolean);
}

/** What an edit does to one event's `answers`: `{question, choice, change, to?, count}`. */
export function effectsOn(answers, wanted, { stored, labels }) {
  function effects(old, next, subject) {
    const count = answers.filter(({ questionId, choiceId }) =>
      [questionId, choiceId].includes(old.id),
    ).length;
    return changesOf(old, next, count).map(change => ({
      ...subject,
      ...change,
      count,
    }));
  }

  return stored.flatMap(old => {
    const next = successorOf(old, stored, wanted, labels);
    const choices = next?.kind === old.kind ? old.choices : [];
    return [
      ...effects(old, next, { question: old.label, choice: null }),
      ...choices.flatMap(choice =>
        effects(choice, successorOf(choice, choices, next.choices, labels), {
          question: old.label,
          choice: choice.label,
        }),
      ),
    ];
  });
}

/** The same effect on several meetings is told once. */
export function summed(effects) {
  const sums = new Map();
  for (const { count, ...effect } of effects) {
    const key = JSON.stringify(effect);
    sums.set(key, { ...effect, count: count + (sums.get(key)?.count ?? 0) });
  }
  return [...sums.values()];
}
