import { catalogue } from './errors/catalogue.js';
import { wordsFor } from './words.js';

const { t } = wordsFor('en');

/** A "no" from the catalogue. `values` fill the blanks in its words. */
export class Refusal extends Error {
  constructor(code, values) {
    super(t(`errors.${code}`, values));
    this.code = code;
    this.values = values;
    this.status = catalogue[code].status;
  }

  /** Bad input. Each field's problem is `{code: a message key, ...values}`. */
  static ofFields(problems) {
    const worded = Object.entries(problems).map(([field, problem]) => [
      field,
      { ...problem, message: t(problem.code, problem) },
    ]);
    return Object.assign(new Refusal('invalid'), {
      fields: Object.fromEntries(worded),
      message: worded
        .map(([field, { message }]) => `${field}: ${message}`)
        .join('; '),
    });
  }

  toJSON() {
    const { code, message, values, fields, current } = this;
    return { code, message, values, fields, current };
  }
}
