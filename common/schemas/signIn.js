import { languages } from '../words.js';
import { choice, folded, id, record, REQUIRED, rule, text } from './fields.js';

export const clubCode = () =>
  folded(/^[a-z0-9]{4,20}$/, { code: 'signIn.clubCodeFormat' });

export const clubCodeSchema = record({ code: clubCode().required(REQUIRED) });

/** What the app sends to the hosted page, which each of its forms carries on. */
const handOffSchema = record({
  club: clubCode().required(REQUIRED),
  redirect_uri: text(2000).required(REQUIRED),
  code_challenge: text()
    .required(REQUIRED)
    .test(
      rule({ code: 'fields.wrongType' }, value => /^[\w-]{43}$/.test(value)),
    ),
  state: text(500),
});

/** A refused form comes back with its `problem`. */
export const firstPageSchema = handOffSchema.shape({
  attempt: text(),
  problem: text(),
});

export const laterPageSchema = firstPageSchema.shape({
  attempt: text().required(REQUIRED),
});

export const nextFormSchema = record({ next: choice(['redirect']) });

export const contactFormSchema = handOffSchema.shape({ contact: text(500) });

export const codeFormSchema = handOffSchema.shape({
  attempt: text().required(REQUIRED),
  code: text(),
});

export const whoFormSchema = handOffSchema.shape({
  attempt: text().required(REQUIRED),
  memberId: id().required(REQUIRED),
});

const unlessDemo = () =>
  text().when('clubCode', ([code], field) =>
    code ? field : field.required(REQUIRED),
  );

export const sessionSchema = record({
  clubCode: clubCode(),
  code: unlessDemo(),
  codeVerifier: unlessDemo(),
  language: choice(languages),
});

export const restoreSchema = record({
  clubCode: clubCode().required(REQUIRED),
  key: text().required(REQUIRED),
});
