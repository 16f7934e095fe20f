/** A failed call. If the server answered, the parts of its refusal are there. */
export class ApiError extends Error {
  constructor(
    { code = 'unreachable', status, values, fields, current },
    cause,
  ) {
    // Only the code: crash reports record this message.
    super(code, { cause });
    Object.assign(this, { code, status, values, fields, current });
  }
}

/** Ends a write whose user, when asked, chose not to go on. It is no failure. */
export const backedOut = () => new ApiError({ code: 'backedOut' });
