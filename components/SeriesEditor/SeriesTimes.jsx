import { useFormikContext } from 'formik';
import { onAnyDay } from '../../common/eventTimes.js';
import { endsNextDay } from '../../common/schemas/series.js';
import { clockOf } from '../../common/time.js';
import { useMovedTimes } from '../../hooks/movedTimes.js';
import { useWords } from '../../hooks/words.js';
import { DateField } from '../global/index.js';

function SeriesTimes() {
  const { t } = useWords();
  const { values, setValues } = useFormikContext();
  const timesFrom = useMovedTimes({
    startsAt: onAnyDay(values.startTime),
    endsAt: onAnyDay(values.endTime),
  });

  const moveStart = startTime => {
    const { endsAt } = timesFrom(onAnyDay(startTime));
    setValues({ ...values, startTime, endTime: clockOf(endsAt) });
  };

  return (
    <>
      <DateField
        mode="time"
        name="startTime"
        label={t('events.starts')}
        onChange={moveStart}
      />
      <DateField
        mode="time"
        name="endTime"
        label={t('events.ends')}
        hint={endsNextDay(values) ? t('series.endsNextDay') : undefined}
      />
    </>
  );
}

export default SeriesTimes;
