export { default as Tally } from './Tally.jsx';
