export { default as CandidateFields } from './CandidateFields.jsx';
export { default as PollFields } from './PollFields.jsx';
