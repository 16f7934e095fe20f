import { results } from '../../common/schemas/attendance.js';
import { useCorrectMark } from '../../hooks/attendanceBook.js';
import { useOpenMeeting } from '../../hooks/reports.js';
import { useWords } from '../../hooks/words.js';
import { describeFailure } from '../../utils/failures.js';
import { Button, Problem, Text } from '../global/index.js';

/** The other results that a mark can be given. Where there is no record, only the sheet makes one. */
function Corrections({ memberId, meeting, mark, onDone }) {
  const { t } = useWords();
  const { mutate, isPending, variables, error } = useCorrectMark(meeting.id);
  const openMeeting = useOpenMeeting();
  const seenResult = mark === 'madeUp' ? 'absent' : mark;

  const changeTo = result => (
    <Button
      key={result}
      look="outline"
      label={t(`attendance.book.changeTo.${result}`)}
      busy={isPending && variables.result === result}
      disabled={isPending}
      onPress={() =>
        mutate({ memberId, result, seenResult }, { onSuccess: onDone })
      }
    />
  );

  return (
    <>
      {error && <Problem text={describeFailure(t, error)} />}
      {mark === 'madeUp' && (
        <Text size="caption" color="muted">
          {t('attendance.book.freesMakeup')}
        </Text>
      )}
      {results.includes(seenResult) ? (
        results.filter(result => result !== seenResult).map(changeTo)
      ) : (
        <Button
          label={t('attendance.book.openSheet')}
          onPress={() => {
            onDone();
            openMeeting(meeting);
          }}
        />
      )}
    </>
  );
}

export default Corrections;
