/** Raise it with each release: a device then drops what it read from an earlier one. */
export const RELEASE = '2.0.0';
