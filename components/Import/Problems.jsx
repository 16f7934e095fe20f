import { describeProblem } from '../../common/importProblems.js';
import { useWords } from '../../hooks/words.js';
import { FirstFew, Panel, Row, Text } from '../global/index.js';
import LeaveOutButton from './LeaveOutButton.jsx';

/** The problems that no answer settles. A line that `canLeaveOut` offers that. */
function Problems({ problems, onAnswer }) {
  const words = useWords();
  const { t } = words;
  const shown = problems.filter(({ choices }) => !choices);
  if (shown.length === 0) return null;
  return (
    <Panel icon="alert-circle-outline" title={t('imports.problems')}>
      <FirstFew items={shown}>
        {({ line, canLeaveOut, ...problem }) => (
          <Row
            key={[line, problem.message].join()}
            title={t('imports.line', { line })}
            subtitle={problem.detail}
            badge={
              canLeaveOut && (
                <LeaveOutButton lines={[line]} onAnswer={onAnswer} />
              )
            }
          >
            <Text color="absent">{describeProblem(words, problem)}</Text>
          </Row>
        )}
      </FirstFew>
    </Panel>
  );
}

export default Problems;
