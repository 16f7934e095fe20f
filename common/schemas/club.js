import { languages } from '../words.js';
import {
  choice,
  email,
  flag,
  phone,
  record,
  REQUIRED,
  text,
  wholeNumber,
} from './fields.js';

export const clubSettingsSchema = record({
  name: text().required(REQUIRED),
  language: choice(languages),
  fiscalYearStartMonth: wholeNumber(1, 12),
  // Null means any time in the same fiscal year.
  makeupWindowDays: wholeNumber(1, 365).nullable(),
  exemptCountWhenPresent: flag(),
  chairsManage: flag(),
  officeEmail: email(),
  officePhone: phone(),
  officeFax: phone(),
});

/** Whether make-ups may cover other meetings after this change of settings. */
export const movesCredits = (before, after) =>
  before.makeupWindowDays !== after.makeupWindowDays ||
  (after.makeupWindowDays === null &&
    before.fiscalYearStartMonth !== after.fiscalYearStartMonth);

export const movesRates = (before, after) =>
  movesCredits(before, after) ||
  before.exemptCountWhenPresent !== after.exemptCountWhenPresent;
