import { limits } from '../limits.js';
import { choice, date, flag, list, record, REQUIRED } from './fields.js';
import { kinds } from './members.js';

const kind = choice(kinds).required(REQUIRED);
const day = date().required(REQUIRED);

export const leavingSchema = record({ leftOn: day });

export const rejoiningSchema = record({ rejoinedOn: day, kind });

const period = record({ kind, from: day, to: date(), endUnknown: flag() });

export const periodsSchema = record({
  periods: list(period, { min: 1, max: limits.membershipPeriods })
    .required(REQUIRED)
    // They depend on each other, so two edits do not combine item by item.
    .meta({ uniqueBy: null }),
});

export const correctionSchema = periodsSchema.shape({ amendSheets: flag() });
