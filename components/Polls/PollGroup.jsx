import { Column, Panel } from '../global/index.js';
import PollRow from './PollRow.jsx';

function PollGroup({ icon, title, polls }) {
  if (polls.length === 0) return null;
  return (
    <Column>
      <Panel icon={icon} title={title}>
        {polls.map(poll => (
          <PollRow key={poll.id} poll={poll} />
        ))}
      </Panel>
    </Column>
  );
}

export default PollGroup;
