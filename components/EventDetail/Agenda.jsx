import { useWords } from '../../hooks/words.js';
import { Panel, Text } from '../global/index.js';

function Agenda({ text }) {
  const { t } = useWords();
  if (!text) return null;
  return (
    <Panel padded icon="list-outline" title={t('events.agenda')}>
      <Text selectable>{text}</Text>
    </Panel>
  );
}

export default Agenda;
