export { default as SomeoneRang } from './SomeoneRang.jsx';
export { default as Tally } from './Tally.jsx';
