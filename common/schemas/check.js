import { ValidationError } from 'yup';
import { Refusal } from '../Refusal.js';

/** The tidied `value`, or each field's first problem by its path. */
export function check(schema, input, context) {
  try {
    const options = { abortEarly: false, disableStackTrace: true, context };
    return { value: schema.validateSync(input, options) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const problems = error.inner.map(({ path, message }) => [
      path || 'request',
      message,
    ]);
    return { problems: Object.fromEntries(problems.reverse()) };
  }
}

export function accept(schema, input, context) {
  const { value, problems } = check(schema, input, context);
  if (problems) throw Refusal.ofFields(problems);
  return value;
}
