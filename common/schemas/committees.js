import { limits } from '../limits.js';
import {
  choice,
  flag,
  id,
  list,
  record,
  REQUIRED,
  text,
  wholeNumber,
} from './fields.js';
import { yearSchema } from './year.js';

export const committeeRoles = ['chair', 'vice', 'member'];

export const committeeSchema = yearSchema.shape({
  name: text().required(REQUIRED),
  sortOrder: wholeNumber(0, 9999),
  members: list(
    record({
      memberId: id().required(REQUIRED),
      role: choice(committeeRoles).default('member'),
    }),
    { max: limits.rosterRows, uniqueBy: ({ memberId }) => memberId },
  ),
});

export const committeeListSchema = yearSchema.shape({
  status: choice(['standing', 'retired']).default('standing'),
});

export const retirementSchema = record({ atYearEnd: flag() });
