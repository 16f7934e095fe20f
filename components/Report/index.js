export { default as ClubRate } from './ClubRate.jsx';
export { default as MeetingFigures } from './MeetingFigures.jsx';
export { default as MemberFigures } from './MemberFigures.jsx';
export { default as NothingListed } from './NothingListed.jsx';
export { default as PeriodChoice } from './PeriodChoice.jsx';
export { default as Unclosed } from './Unclosed.jsx';
export { default as ViewChoice } from './ViewChoice.jsx';
