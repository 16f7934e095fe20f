import { limits } from '../limits.js';
import { choice, record, REQUIRED, text, wholeNumber } from './fields.js';

export const answers = ['attend', 'absent'];

const TEN_YEARS_MS = 3650 * 86_400_000;

export const responseSchema = record({
  answer: choice(answers).required(REQUIRED),
  comment: text(limits.comment),
  guests: wholeNumber(0, limits.guests),
});

export const tokenReplySchema = record({
  token: text().required(REQUIRED),
  answer: choice(answers).required(REQUIRED),
  tappedMsAgo: wholeNumber(0, TEN_YEARS_MS),
});
