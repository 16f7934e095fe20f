import { isGone } from '../../utils/failures.js';
import Unloaded from './Unloaded.jsx';

/** Gives a read's data to `children`. What has since gone is not shown from memory. */
function Loaded({ query, children }) {
  return query.data === undefined || isGone(query) ? (
    <Unloaded query={query} />
  ) : (
    children(query.data)
  );
}

export default Loaded;
