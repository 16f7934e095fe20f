export { default as Columns } from './Columns.jsx';
export { default as Ending } from './Ending.jsx';
export { default as ImportButton } from './ImportButton.jsx';
export { default as ImportDone } from './ImportDone.jsx';
export { default as Missing } from './Missing.jsx';
export { default as People } from './People.jsx';
export { default as SeatsYear } from './SeatsYear.jsx';
export { default as Verdict } from './Verdict.jsx';
