import { limits } from '../limits.js';
import { choice, flag, id, list, record, REQUIRED } from './fields.js';
import { monthSchema, periodSchema } from './period.js';
import { spreadsheetFormats } from './spreadsheets.js';

export const results = ['present', 'absent', 'excused'];

/** With `seenStatus`, `seenResult` and `seenArrived`, a sender says what the sheet showed them. */
export const sheetSchema = record({
  seenStatus: choice(['scheduled', 'held']),
  records: list(
    record({
      memberId: id().required(REQUIRED),
      result: choice(results).when('exempt', ([exempt], result) =>
        exempt === undefined ? result.required(REQUIRED) : result,
      ),
      exempt: flag(),
      seenResult: choice(results),
      seenArrived: flag(),
    }),
    { max: limits.rosterRows, uniqueBy: ({ memberId }) => memberId },
  ).required(REQUIRED),
});

export const reportSchema = periodSchema.shape({
  format: choice(spreadsheetFormats),
});

export const monthReportSchema = monthSchema.shape({
  format: choice(spreadsheetFormats),
});

export const monthSentSchema = monthSchema.shape({
  sent: flag().required(REQUIRED),
});

export const bulletinSchema = record({ eventId: id() });
