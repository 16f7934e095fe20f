export const EVENT_DOCUMENTS = `'[]'::json`;
