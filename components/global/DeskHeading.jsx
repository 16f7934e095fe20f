import { useAsToastPlace } from '../../hooks/toastPlace.js';
import Text from './Text.jsx';

/** A screen's title at a desk. It fills the room between buttons, so a toast there covers none. */
function DeskHeading(props) {
  return (
    <Text role="heading" size="title" bold {...useAsToastPlace()} {...props} />
  );
}

export default DeskHeading;
