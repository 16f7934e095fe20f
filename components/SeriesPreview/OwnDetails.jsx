import { useWords } from '../../hooks/words.js';
import { areTicked, groupsOf, withTicks } from '../../utils/seriesPreview.js';
import { FirstFew, Text, Toggle } from '../global/index.js';
import MeetingChanges from './MeetingChanges.jsx';
import MeetingEntry from './MeetingEntry.jsx';

/** The meetings that differ from the `edited` one, with a tick for each difference. */
function OwnDetails({ edited, meetings, ticks, setTicks, inWords }) {
  const { t } = useWords();

  const tick = (detail, those) => (
    <Toggle
      key={detail + those[0].id}
      label={t('following.tick', {
        count: those.length,
        change: t(`following.take.${detail}`, {
          value: inWords(detail, edited),
        }),
      })}
      hint={t('following.now', { value: inWords(detail, those[0].before) })}
      value={areTicked(ticks, detail, those)}
      onChange={on => setTicks(withTicks(ticks, detail, those, on))}
    />
  );

  return (
    <>
      <Text
        role="heading"
        aria-level={3}
        bold
        className="rounded-control bg-page px-3 py-2"
      >
        {t('following.differ', { count: meetings.length })}
      </Text>
      {groupsOf(meetings, inWords).map(({ detail, those }) =>
        tick(detail, those),
      )}
      <FirstFew items={meetings} few={3}>
        {meeting => (
          <MeetingEntry key={meeting.id} meeting={meeting}>
            <MeetingChanges meeting={meeting} inWords={inWords} />
            {meeting.own.map(detail => tick(detail, [meeting]))}
          </MeetingEntry>
        )}
      </FirstFew>
    </>
  );
}

export default OwnDetails;
