import { ValidationError } from 'yup';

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

/** Whether a form's field at `path` would pass with its `values`, in which it is blank. */
export function passesBlank(schema, path, values) {
  try {
    schema.validateSyncAt(path, values, { disableStackTrace: true });
    return true;
  } catch {
    // Yup also throws for a field that the schema does not have.
    return false;
  }
}
