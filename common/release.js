/** Raise it with each release: a device then drops the reads that an earlier one saved. */
export const RELEASE = '2.0.0';
