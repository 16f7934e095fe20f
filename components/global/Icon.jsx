import Ionicons from '@expo/vector-icons/Ionicons';
import { palette } from '../../common/palette.js';

/** Decoration only: whatever it means is also said in words. */
function Icon({ name, color = 'ink', size = 22 }) {
  return (
    <Ionicons name={name} color={palette[color]} size={size} aria-hidden />
  );
}

export default Icon;
