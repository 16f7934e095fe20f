import { OpenDoor, RefusedTaps } from '../components/Door/index.js';
import { Screen, Unloaded } from '../components/global/index.js';
import { useDoor } from '../hooks/door.js';

function Door({ route }) {
  const { id } = route.params;
  const query = useDoor(id);

  return query.data ? (
    <OpenDoor
      key={id}
      event={query.data}
      isCutOff={query.isError || query.isPaused}
    />
  ) : (
    <Screen>
      <RefusedTaps eventId={id} />
      <Unloaded query={query} />
    </Screen>
  );
}

export default Door;
