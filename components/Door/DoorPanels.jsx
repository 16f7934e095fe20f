import Visitors from './Visitors.jsx';

/** Whatever the door has besides its members' names. */
function DoorPanels({ event }) {
  return <Visitors event={event} />;
}

export default DoorPanels;
