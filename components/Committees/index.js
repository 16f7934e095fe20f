export { default as CommitteeCard } from './CommitteeCard.jsx';
export { default as CommitteeRow } from './CommitteeRow.jsx';
export { default as ManageYears } from './ManageYears.jsx';
export { default as Officers } from './Officers.jsx';
export { default as RetiredCommittees } from './RetiredCommittees.jsx';
export { default as SeatRow } from './SeatRow.jsx';
export { default as YearChoice } from './YearChoice.jsx';
