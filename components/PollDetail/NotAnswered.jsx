import { useWords } from '../../hooks/words.js';
import { NameList, Panel } from '../global/index.js';

function NotAnswered({ members = [] }) {
  const { t } = useWords();
  if (members.length === 0) return null;
  return (
    <Panel
      padded
      icon="hourglass-outline"
      title={t('polls.notAnswered', { count: members.length })}
    >
      <NameList members={members} />
    </Panel>
  );
}

export default NotAnswered;
