// A browser's second script, which `onDemand.jsx` loads. It brings the rest of the words,
// and asks for the icons' font.
import '../common/words.js';
import '../components/global/Icon.jsx';
import { linkedPieces } from '../common/textLinks.js';
import { platform } from '../platform/current.js';

// linkifyjs builds its tables on first use, which would hold up the first notice.
platform.page?.whenUntouched(() => linkedPieces('www.example.org'));

export * from './index.js';
