export { default as Tally } from './Tally.jsx';
export { default as TallyCounts } from './TallyCounts.jsx';
export { default as TallyRow } from './TallyRow.jsx';
