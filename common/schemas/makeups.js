import { limits } from '../limits.js';
import { shiftDate } from '../time.js';
import {
  choice,
  date,
  flag,
  id,
  longText,
  record,
  REQUIRED,
  rule,
  text,
  writtenFlag,
} from './fields.js';
import { pageSchema } from './page.js';

export const makeupStatuses = ['pending', 'approved', 'rejected'];

/** `memberId` and `approve` are the secretariat's, to enter one for a member. */
export const makeupSchema = record({
  visitedClub: text().required(REQUIRED),
  date: date().required(REQUIRED),
  meetingType: text(),
  note: longText(),
  memberId: id(),
  approve: flag(),
});

const dateUpTo = today =>
  makeupSchema.fields.date.test(
    rule({ code: 'makeups.inFuture' }, day => day <= today),
  );

/** A member's own application, on the club's `today`. */
export const applicationSchemaOn = today =>
  makeupSchema.shape({
    date: dateUpTo(today).test(
      rule(
        { code: 'makeups.tooOld', days: limits.makeupDaysBack },
        day => day >= shiftDate(today, -limits.makeupDaysBack),
      ),
    ),
  });

/** The secretariat's entry for a member, which may be of any age. */
export const entrySchemaOn = today =>
  makeupSchema.shape({
    date: dateUpTo(today),
    memberId: id().required({ code: 'makeups.chooseMember' }),
  });

export const makeupListSchema = pageSchema.shape({
  scope: choice(['own', 'club']),
  status: choice(makeupStatuses),
});

export const previewSchema = makeupSchema
  .pick(['date', 'memberId'])
  .shape({ approve: writtenFlag() });

export const rejectionSchema = record({
  reason: longText().required({ code: 'makeups.reasonRequired' }),
});

/** A double is rejected, unless it is to `keep` its credit. */
export const settlementSchema = record({ keep: flag() });
