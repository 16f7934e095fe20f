import { limits } from '../limits.js';
import { choice, flag, id, list, record, REQUIRED } from './fields.js';
import { periodSchema } from './period.js';
import { spreadsheetFormats } from './spreadsheets.js';

export const results = ['present', 'absent', 'excused'];

export const sheetSchema = record({
  records: list(
    record({
      memberId: id().required(REQUIRED),
      result: choice(results).required(REQUIRED),
      exempt: flag(),
    }),
    { max: limits.rosterRows, uniqueBy: ({ memberId }) => memberId },
  ).required(REQUIRED),
});

export const reportSchema = periodSchema.shape({
  format: choice(spreadsheetFormats),
});
