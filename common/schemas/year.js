import { record, wholeNumber } from './fields.js';

/** A fiscal year, named by the calendar year that it starts in. */
export const yearSchema = record({ year: wholeNumber(1900, 2198) });
