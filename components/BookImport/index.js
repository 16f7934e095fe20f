export { default as Dates } from './Dates.jsx';
export { default as Differences } from './Differences.jsx';
export { default as ImportButton } from './ImportButton.jsx';
export { default as ImportDone } from './ImportDone.jsx';
export { default as People } from './People.jsx';
export { default as Rates } from './Rates.jsx';
export { default as Verdict } from './Verdict.jsx';
