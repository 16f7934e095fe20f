import { afterMakeups } from '../../common/reports/bulletin.js';
import { useAsk } from '../../hooks/dialog.js';
import { useWords } from '../../hooks/words.js';
import { Button, Row } from '../global/index.js';

/** An earlier meeting's rate after make-ups, and the way to another `among` the last few. */
function CorrectedRow({ meeting, among, onChoose }) {
  const words = useWords();
  const { t, format } = words;
  const ask = useAsk();
  const say = (key, values) => t(`attendance.bulletin.${key}`, values);
  const { makeups, rateAfter } = afterMakeups(words, meeting);

  const choose = async () => {
    const id = await ask({
      title: say('choose'),
      choices: among.map(one => ({
        value: one.id,
        label: `${format.dayTime(one.startsAt)} · ${afterMakeups(words, one).rateAfter.text}`,
        look: one === meeting ? 'solid' : 'outline',
      })),
    });
    if (id) onChoose(id);
  };

  return (
    <Row
      title={say('correctedRate', {
        day: format.day(meeting.startsAt),
        rate: rateAfter.text,
      })}
      subtitle={say('withMakeups', { count: makeups })}
      action={
        among.length > 1 && (
          <Button small look="outline" label={say('change')} onPress={choose} />
        )
      }
    />
  );
}

export default CorrectedRow;
