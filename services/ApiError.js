/** A failed call. The server's `code`, `values` and `fields` are there if it answered. */
export class ApiError extends Error {
  constructor({ code = 'unreachable', status, values, fields }, cause) {
    // Only the code: crash reports record this message.
    super(code, { cause });
    Object.assign(this, { code, status, values, fields });
  }
}
