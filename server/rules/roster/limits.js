import { limits } from '../../../common/limits.js';
import { Refusal } from '../../../common/Refusal.js';

const atMost = (max, code) => count => {
  if (count > max) throw new Refusal(code, { max: max.toLocaleString('en') });
};

export const limitRows = atMost(limits.rosterRows, 'rosterTooManyRows');
export const limitColumns = atMost(500, 'rosterTooManyColumns');
export const limitCommittees = atMost(200, 'rosterTooManyCommittees');

export const COMMITTEES_ON_A_ROW = 20;
