import { useFormikContext } from 'formik';
import { meetingTimes } from '../../common/eventTimes.js';
import { check } from '../../common/schemas/check.js';
import { seriesSchema } from '../../common/schemas/series.js';
import { wallClockOf } from '../../common/time.js';
import { useClubTime } from '../../hooks/clubTime.js';
import { useWords } from '../../hooks/words.js';
import { Banner } from '../global/index.js';

const timingSchema = seriesSchema.pick([
  'startTime',
  'endTime',
  'inviteDaysBefore',
  'deadlineHoursBefore',
]);

/** Names those of the `dates` whose invitation is already due. */
function InvitationWarning({ dates }) {
  const { t, format } = useWords();
  const { values } = useFormikContext();
  const now = useClubTime(wallClockOf);
  const { value: timing } = check(timingSchema, values);
  if (!timing) return null;

  const due = dates.filter(date => {
    const { inviteAt, deadlineAt } = meetingTimes(timing, date);
    return inviteAt <= now && now < deadlineAt;
  });
  if (due.length === 0) return null;

  const days = due.map(date => format.day(date)).join(t('forms.separator'));
  return <Banner icon="mail-outline" text={t('series.invitesNow', { days })} />;
}

export default InvitationWarning;
