import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '../../assets/fonts/trimmed/icons.json';
import font from '../../assets/fonts/trimmed/icons.ttf';
import { palette } from '../../common/palette.js';

// Only those that the app names. After using a new one, run `npm run fonts`.
const Ionicons = createIconSet(glyphs, 'ionicons', font);
// Or in a browser Home's icons would each be drawn twice.
Ionicons.loadFont().catch(() => {});

/** Decoration only: whatever it means is also said in words. */
function Icon({ name, color = 'ink', size = 22 }) {
  return (
    <Ionicons name={name} color={palette[color]} size={size} aria-hidden />
  );
}

export default Icon;
