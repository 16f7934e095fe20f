export const UNANSWERED_POLLS = `'[]'::json`;
