export { default as PollGroup } from './PollGroup.jsx';
export { default as PollPill } from './PollPill.jsx';
export { default as PollRow } from './PollRow.jsx';
