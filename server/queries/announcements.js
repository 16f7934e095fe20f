export const LATEST_ANNOUNCEMENTS = `'[]'::json`;
export const UNREAD_COUNT = '0';
