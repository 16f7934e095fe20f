import { useAddToCalendar } from '../../hooks/calendar.js';
import { useHasPassed } from '../../hooks/clubTime.js';
import { useAsk } from '../../hooks/dialog.js';
import { useWords } from '../../hooks/words.js';
import { optionsOf } from '../../utils/options.js';
import { Button } from '../global/index.js';

/** One quiet line, for an event that the member may yet go to. */
function AddToCalendar({ event }) {
  const { t } = useWords();
  const ask = useAsk();
  const add = useAddToCalendar(event);
  const isOver = useHasPassed(event.endsAt) || event.status !== 'scheduled';
  if (isOver || event.myResponse?.answer === 'absent') return null;

  const choose = async () => {
    const calendar = await ask({
      title: t('calendar.add.title'),
      message: `${t('calendar.add.isCopy')}\n\n${t('calendar.add.seeFeed')}`,
      choices: optionsOf(t, 'calendar.add', ['device', 'google']),
    });
    if (calendar) add.mutate(calendar);
  };

  return (
    <Button
      small
      look="plain"
      icon="calendar-outline"
      label={t('calendar.add.title')}
      busy={add.isPending}
      onPress={choose}
    />
  );
}

export default AddToCalendar;
