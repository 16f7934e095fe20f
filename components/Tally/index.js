export { default as ReplyExport } from './ReplyExport.jsx';
export { default as SearchableRows } from './SearchableRows.jsx';
export { default as SomeoneRang } from './SomeoneRang.jsx';
export { default as Tally } from './Tally.jsx';
