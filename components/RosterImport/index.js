export { default as Columns } from './Columns.jsx';
export { default as ImportButton } from './ImportButton.jsx';
export { default as ImportDone } from './ImportDone.jsx';
export { default as ImportStart } from './ImportStart.jsx';
export { default as People } from './People.jsx';
export { default as SeatsHint } from './SeatsHint.jsx';
export { default as Verdict } from './Verdict.jsx';
