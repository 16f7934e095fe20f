import { dateStyles } from '../dateStyles.js';
import { choice, record } from './fields.js';

/** For an answer that the server puts in words, and a device shows. */
export const dateStyleSchema = record({ dateStyle: choice(dateStyles) });
