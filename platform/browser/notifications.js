// A page cannot put buttons on a notification, or wake to show one. E-mail does that job.
export const permission = async () => 'unavailable';
export const askPermission = async () => {};
export const dismissWhere = async () => {};
