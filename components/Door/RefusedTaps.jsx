import { useRefusedTaps } from '../../hooks/doorTaps.js';
import RefusedGroup from './RefusedGroup.jsx';

const causeOf = ({ eventId, refusal }) => JSON.stringify([eventId, refusal]);

/** The taps that the server would not take, at one event or at all, by their cause. */
function RefusedTaps({ eventId, onCorrect }) {
  const taps = useRefusedTaps(eventId);
  return [...new Set(taps.map(causeOf))].map(cause => (
    <RefusedGroup
      key={cause}
      onCorrect={onCorrect}
      taps={taps.filter(tap => causeOf(tap) === cause)}
    />
  ));
}

export default RefusedTaps;
