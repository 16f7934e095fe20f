import { useWords } from '../../hooks/words.js';
import { FirstFew, Panel, Row } from '../global/index.js';
import LeaveOutButton from './LeaveOutButton.jsx';

/** The lines that are not imported. Those `leftOut` by choice can be put back. */
function Skipped({ lines, onAnswer }) {
  const { t } = useWords();
  if (lines.length === 0) return null;
  return (
    <Panel icon="remove-circle-outline" title={t('imports.skipped')}>
      <FirstFew items={lines}>
        {({ line, text, leftOut }) => (
          <Row
            key={line}
            title={t('imports.line', { line })}
            subtitle={text}
            badge={
              leftOut && (
                <LeaveOutButton leftOut lines={[line]} onAnswer={onAnswer} />
              )
            }
          />
        )}
      </FirstFew>
    </Panel>
  );
}

export default Skipped;
