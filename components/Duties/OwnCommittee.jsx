import { useWords } from '../../hooks/words.js';
import { Panel, Tiles } from '../global/index.js';
import ComingEvents from './ComingEvents.jsx';

const ways = [
  { icon: 'add-outline', label: 'admin.newEvent', screen: 'NewEvent' },
  { icon: 'repeat-outline', label: 'duties.newSeries', screen: 'NewSeries' },
  { icon: 'options-outline', label: 'admin.newPoll', screen: 'NewPoll' },
  { icon: 'megaphone-outline', label: 'admin.announce', screen: 'NewNotice' },
  {
    icon: 'cloud-upload-outline',
    label: 'admin.upload',
    screen: 'DocumentUpload',
  },
];

/** What a chair can start for one committee, and its coming events. */
function OwnCommittee({ committee: { id, name }, events }) {
  const { t } = useWords();
  return (
    <Panel icon="git-network-outline" title={name}>
      <ComingEvents
        events={events.filter(({ committeeId }) => committeeId === id)}
      />
      <Tiles
        tiles={ways.map(way => ({
          ...way,
          label: t(way.label),
          params: { committeeId: id },
        }))}
      />
    </Panel>
  );
}

export default OwnCommittee;
