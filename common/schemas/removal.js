import { id, record, REQUIRED } from './fields.js';

/** In a merge the kept person's own stand, and the duplicate's fill those that are blank. */
export const mergedDetails = ['name', 'kana', 'email', 'phone', 'memberNumber'];

export const mergeSchema = record({ duplicateId: id().required(REQUIRED) });
