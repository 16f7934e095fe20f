export { default as CommitteeSeats } from './CommitteeSeats.jsx';
export { default as Offices } from './Offices.jsx';
export { default as YearHeading } from './YearHeading.jsx';
