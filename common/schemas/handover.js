import { choice, email, flag, id, record, REQUIRED, text } from './fields.js';

export const successorKinds = ['staff', 'member'];

const unlessGiven = other => ({
  name: 'oneSuccessor',
  message: { code: 'handover.oneSuccessor' },
  test: (value, { parent }) => Boolean(value) !== Boolean(parent[other]),
});

/** The successor is on the roster, by `successorId`, or is new, by `name`. */
export const handoverSchema = record({
  successorId: id().test(unlessGiven('name')),
  name: text().test(unlessGiven('successorId')),
  kana: text(),
  kind: choice(successorKinds),
  stays: flag().required(REQUIRED),
  ownEmail: email(),
});
