import { useCommittees } from '../../hooks/committees.js';
import { useTicks } from '../../hooks/previews.js';
import { useWords } from '../../hooks/words.js';
import { describeFailure } from '../../utils/failures.js';
import { detailWording, linesOf } from '../../utils/seriesPreview.js';
import { Button, FirstFew, Problem } from '../global/index.js';
import MeetingChanges from './MeetingChanges.jsx';
import MeetingEntry from './MeetingEntry.jsx';
import OwnDetails from './OwnDetails.jsx';
import PreviewDialog from './PreviewDialog.jsx';

/** What saving "This and following" will do to each meeting. */
function EditPreview({ id, shown }) {
  const words = useWords();
  const { t } = words;
  const { data: committees = [] } = useCommittees();
  const { preview, ticks, setTicks, isPending, error } = useTicks(id, shown);
  const { meetings, messages, digest } = preview;
  const inWords = detailWording(words, committees);
  const count = meetings.filter(meeting => linesOf(meeting).length > 0).length;
  const alike = meetings.filter(({ own }) => own.length === 0);
  const different = meetings.filter(({ own }) => own.length > 0);

  return (
    <PreviewDialog
      title={
        count === 0 && different.length > 0
          ? t('following.chooseWhich')
          : t('following.changeQuestion', { count })
      }
      shown={shown}
      messages={messages}
    >
      <FirstFew items={alike} few={3}>
        {meeting => (
          <MeetingEntry key={meeting.id} meeting={meeting}>
            <MeetingChanges meeting={meeting} inWords={inWords} />
          </MeetingEntry>
        )}
      </FirstFew>
      {different.length > 0 && (
        <OwnDetails
          edited={meetings[0].after}
          meetings={different}
          ticks={ticks}
          setTicks={setTicks}
          inWords={inWords}
        />
      )}
      {error && (
        <Problem text={describeFailure(t, error, 'general.loadFailed')} />
      )}
      <Button
        label={t('following.change', { count })}
        busy={isPending}
        onPress={() => shown.agree({ ticks, digest })}
      />
    </PreviewDialog>
  );
}

export default EditPreview;
