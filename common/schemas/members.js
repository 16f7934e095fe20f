import {
  choice,
  date,
  email,
  flag,
  phone,
  record,
  REQUIRED,
  text,
} from './fields.js';

export const roles = ['member', 'secretariat'];

export const memberSchema = record({
  name: text().required(REQUIRED),
  kana: text(),
  position: text(),
  phone: phone(),
  email: email(),
  role: choice(roles),
  active: flag(),
  exemptFromAttendance: flag(),
  joinedOn: date().nonNullable(REQUIRED),
});
