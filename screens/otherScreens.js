// A browser's second script, which `onDemand.jsx` loads.
import '../common/words.js';

export * from './index.js';
