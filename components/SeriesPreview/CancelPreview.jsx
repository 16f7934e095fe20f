import { useWords } from '../../hooks/words.js';
import { Button, FirstFew, Text } from '../global/index.js';
import MeetingEntry from './MeetingEntry.jsx';
import PreviewDialog from './PreviewDialog.jsx';

/** Which meetings "Cancel this and following" calls off, and who is told. */
function CancelPreview({ shown }) {
  const { t, format } = useWords();
  const { meetings, messages } = shown.preview;
  const count = meetings.length;
  const days = meetings.map(({ before }) => format.fullDay(before.startsAt));

  return (
    <PreviewDialog
      title={t('following.cancelQuestion', { count })}
      shown={shown}
      messages={messages}
    >
      <Text>
        {t('following.cancelMessage', {
          count,
          from: days[0],
          to: days.at(-1),
        })}
      </Text>
      <FirstFew items={meetings}>
        {meeting => <MeetingEntry key={meeting.id} meeting={meeting} />}
      </FirstFew>
      <Button
        look="absent"
        label={t('following.cancelAll', { count })}
        onPress={() => shown.agree()}
      />
    </PreviewDialog>
  );
}

export default CancelPreview;
