// A refused connection to a name with several addresses has only a code.
export const reasonFor = error => error.message || error.code;

/** For `catch`: fails again, with what the operator should look at. */
export const advising = advice => cause => {
  throw new Error(`${reasonFor(cause)}\n${advice}`, { cause });
};
