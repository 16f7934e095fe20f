import { describeProblem } from '../../common/rosterProblems.js';
import { useWords } from '../../hooks/words.js';
import { FirstFew, Panel, Row, Text } from '../global/index.js';

const kinds = {
  problems: {
    icon: 'alert-circle-outline',
    color: 'absent',
    describe: describeProblem,
  },
  skipped: {
    icon: 'remove-circle-outline',
    color: 'muted',
    describe: (t, { text }) => text,
  },
};

/** The lines of the file that have problems, or that were skipped. */
function Lines({ kind, lines }) {
  const { t } = useWords();
  if (lines.length === 0) return null;
  const { icon, color, describe } = kinds[kind];
  return (
    <Panel icon={icon} title={t(`roster.lines.${kind}`)}>
      <FirstFew items={lines}>
        {item => (
          <Row
            key={[item.line, item.field, item.code].join()}
            title={t('roster.line', { line: item.line })}
          >
            <Text color={color}>{describe(t, item)}</Text>
          </Row>
        )}
      </FirstFew>
    </Panel>
  );
}

export default Lines;
