import { useFormikContext } from 'formik';
import { isDateTime } from '../../common/schemas/fields.js';
import { wallClockOf } from '../../common/time.js';
import { useClubTime } from '../../hooks/clubTime.js';
import { useMovedTimes } from '../../hooks/movedTimes.js';
import { useWords } from '../../hooks/words.js';
import { Banner, DateField } from '../global/index.js';

function EventTimes({ invited }) {
  const { t } = useWords();
  const { values, setValues } = useFormikContext();
  const now = useClubTime(wallClockOf);
  const timesFrom = useMovedTimes(values);

  return (
    <>
      <DateField
        mode="dateTime"
        name="startsAt"
        label={t('events.starts')}
        onChange={startsAt => setValues(timesFrom(startsAt))}
      />
      <DateField mode="dateTime" name="endsAt" label={t('events.ends')} />
      <DateField
        mode="dateTime"
        name="deadlineAt"
        label={t('events.deadline')}
      />
      {isDateTime(values.deadlineAt) && values.deadlineAt <= now && (
        <Banner text={t('events.deadlineIsPast')} />
      )}
      {!invited && (
        <DateField
          mode="dateTime"
          name="inviteAt"
          label={t('events.inviteAt')}
          hint={t('events.inviteAtHint')}
        />
      )}
    </>
  );
}

export default EventTimes;
