export { default as Ballot } from './Ballot.jsx';
export { default as ManagePoll } from './ManagePoll.jsx';
export { default as NotAnswered } from './NotAnswered.jsx';
export { default as PollCard } from './PollCard.jsx';
