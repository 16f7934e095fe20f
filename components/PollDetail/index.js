export { default as Ballot } from './Ballot.jsx';
export { default as Candidate } from './Candidate.jsx';
export { default as CandidateTools } from './CandidateTools.jsx';
export { default as ManagePoll } from './ManagePoll.jsx';
export { default as NotAnswered } from './NotAnswered.jsx';
export { default as PollCard } from './PollCard.jsx';
export { default as Standing } from './Standing.jsx';
