export { default as CommitteeFields } from './CommitteeFields.jsx';
export { default as SeatChoice } from './SeatChoice.jsx';
