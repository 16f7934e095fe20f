import { LEAVE_OUT, lineKey } from '../../common/importProblems.js';
import { useWords } from '../../hooks/words.js';
import { Button } from '../global/index.js';

/** Leaves these lines of the file out or, if they are `leftOut`, takes them back in. */
function LeaveOutButton({ lines, leftOut, onAnswer }) {
  const { t } = useWords();
  const label = t(leftOut ? 'imports.putBack' : 'imports.leaveOut');
  const answer = leftOut ? undefined : LEAVE_OUT;
  return (
    <Button
      small
      look="outline"
      label={label}
      aria-label={t('imports.lineSays', { line: lines[0], detail: label })}
      onPress={() =>
        onAnswer(Object.fromEntries(lines.map(line => [lineKey(line), answer])))
      }
    />
  );
}

export default LeaveOutButton;
