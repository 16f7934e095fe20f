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
} from './fields.js';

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

/** The same, with the dates that can be entered on the club's `today`. */
export const makeupSchemaOn = today =>
  makeupSchema.shape({
    date: makeupSchema.fields.date
      .test(rule({ code: 'makeups.inFuture' }, day => day <= today))
      .test(
        rule(
          { code: 'makeups.tooOld', days: limits.makeupDaysBack },
          (day, { parent }) =>
            Boolean(parent.memberId) ||
            day >= shiftDate(today, -limits.makeupDaysBack),
        ),
      ),
  });

export const entrySchemaOn = today =>
  makeupSchemaOn(today).shape({
    memberId: id().required({ code: 'makeups.chooseMember' }),
  });

export const makeupListSchema = record({
  scope: choice(['own', 'club']),
  status: choice(makeupStatuses),
  after: id(),
});

export const previewSchema = makeupSchema.pick(['date', 'memberId']);

export const rejectionSchema = record({
  reason: longText().required({ code: 'makeups.reasonRequired' }),
});
