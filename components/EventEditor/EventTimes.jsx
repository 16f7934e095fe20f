import { useFormikContext } from 'formik';
import { useRef } from 'react';
import { movedTo } from '../../common/eventTimes.js';
import { isDateTime } from '../../common/schemas/fields.js';
import { wallClockOf } from '../../common/time.js';
import { useClubTime } from '../../hooks/clubTime.js';
import { useWords } from '../../hooks/words.js';
import { Banner, DateField } from '../global/index.js';

function EventTimes({ invited }) {
  const { t } = useWords();
  const { values, setValues } = useFormikContext();
  const now = useClubTime(wallClockOf);
  // A start that is being typed passes through values that are no time at all.
  const lastWholeStart = useRef(null);

  const moveStart = startsAt => {
    if (isDateTime(values.startsAt)) lastWholeStart.current = values.startsAt;
    const moved =
      isDateTime(startsAt) &&
      movedTo({ ...values, startsAt: lastWholeStart.current }, startsAt);
    setValues({ ...values, ...moved, startsAt });
  };

  return (
    <>
      <DateField
        mode="dateTime"
        name="startsAt"
        label={t('events.starts')}
        onChange={moveStart}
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
