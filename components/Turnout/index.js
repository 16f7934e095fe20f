export { default as OwnRecord } from './OwnRecord.jsx';
export { default as Turnout } from './Turnout.jsx';
