import { fieldValues } from './clubFields.js';
import {
  choice,
  date,
  email,
  flag,
  list,
  phone,
  record,
  REQUIRED,
  text,
} from './fields.js';
import { yearSchema } from './year.js';

export const roles = ['member', 'secretariat'];
export const kinds = ['member', 'honorary', 'staff'];
export const duties = ['door', 'reports'];

export const memberSchema = record({
  name: text().required(REQUIRED),
  kana: text(),
  position: text(),
  phone: phone(),
  email: email(),
  role: choice(roles),
  duties: list(choice(duties).required(REQUIRED), { max: duties.length }),
  kind: choice(kinds),
  active: flag(),
  exemptFromAttendance: flag(),
  usuallyAbsent: flag(),
  joinedOn: date().nonNullable(REQUIRED),
  leftOn: date(),
  rejoinedOn: date(),
  memberNumber: text(50),
  perfectSince: yearSchema.fields.year
    .transform(year => (year === '' ? null : year))
    .nullable(),
  fields: fieldValues(),
});
