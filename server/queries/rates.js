export const OWN_MONTHS = `'[]'::json`;
