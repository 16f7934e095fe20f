import { foldTyped } from '../../../common/folding.js';
import { foldName } from '../../../common/nameFolding.js';
import { phoneNumbersOf } from '../../../common/phones.js';
import { memberNumberKey } from '../members.js';

/** A spreadsheet drops a phone number's leading zero. */
export const phoneKeysOf = phone =>
  phoneNumbersOf(phone).map(({ digits }) => digits.replace(/^0/, ''));

// What a file can say of a person, and the form in which two spellings of it are the same.
const FOLDS = {
  memberNumber: memberNumberKey,
  kana: foldName,
  position: foldTyped,
  email: foldTyped,
  phone: phone => phoneKeysOf(phone).join(),
  joinedOn: String,
  leftOn: String,
  kind: String,
  active: String,
  exemptFromAttendance: String,
  usuallyAbsent: String,
  hidePhone: String,
  hideEmail: String,
  perfectSince: String,
};

export const FACTS = Object.keys(FOLDS);

export const isGiven = value => value !== undefined && value !== null;

/** Whether both have this fact, and not the same. */
export const conflictOn = (field, { [field]: one }, { [field]: other }) =>
  isGiven(one) &&
  isGiven(other) &&
  one !== other &&
  FOLDS[field](one) !== FOLDS[field](other);

/** Two addresses, or two member numbers, may well be two people. */
export const seemDifferent = (one, other) =>
  ['email', 'memberNumber'].some(field => conflictOn(field, one, other));
