import { useWords } from '../../hooks/words.js';
import { describeRun } from '../../utils/undoing.js';
import { Button, FirstFew, Text } from '../global/index.js';
import MeetingEntry from './MeetingEntry.jsx';
import PreviewDialog from './PreviewDialog.jsx';

/** Which meetings are cancelled, restored or deleted, who is told, and `lines` on what else follows. */
function StatusPreview({ shown, question, lines, action, look }) {
  const words = useWords();
  const { t } = words;
  const { meetings, messages } = shown.preview;
  const count = meetings.length;

  return (
    <PreviewDialog
      title={t(question, { count })}
      shown={shown}
      messages={messages}
    >
      {[...describeRun(words, shown.preview), ...new Set(lines)].map(line => (
        <Text key={line}>{line}</Text>
      ))}
      <FirstFew items={meetings}>
        {meeting => <MeetingEntry key={meeting.id} meeting={meeting} />}
      </FirstFew>
      <Button
        look={look}
        label={t(action, { count })}
        onPress={() => shown.agree()}
      />
    </PreviewDialog>
  );
}

export default StatusPreview;
