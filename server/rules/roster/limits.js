import { limits } from '../../../common/limits.js';
import { Refusal } from '../../../common/Refusal.js';

const refusalOf = (code, max) =>
  new Refusal(code, { max: max.toLocaleString('en') });

const atMost = (max, code) => count => {
  if (count > max) throw refusalOf(code, max);
};

export const limitRows = atMost(limits.rosterRows, 'rosterTooManyRows');
export const limitColumns = atMost(500, 'rosterTooManyColumns');
export const limitCommittees = atMost(200, 'rosterTooManyCommittees');
export const limitClubFields = atMost(limits.clubFields, 'tooManyClubFields');

export const COMMITTEES_ON_A_ROW = 20;

export const tooHeavy = () => refusalOf('rosterTooHeavy', limits.rosterRows);

/** A workbook stores repeated text once, so it can hold far more than its size. */
export function limitText(texts) {
  const bytes = texts.reduce((sum, text) => sum + Buffer.byteLength(text), 0);
  if (bytes > limits.rosterBytes) throw tooHeavy();
}
