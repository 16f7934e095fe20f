// A browser's second script, which `onDemand.jsx` loads. It brings the rest of the words,
// and asks for the icons' font.
import '../common/words.js';
import '../components/global/Icon.jsx';

export * from './index.js';
