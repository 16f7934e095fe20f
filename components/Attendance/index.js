export { default as Counts } from './Counts.jsx';
export { default as MeetingResults } from './MeetingResults.jsx';
export { default as OwnAttendance } from './OwnAttendance.jsx';
export { default as RateBar } from './RateBar.jsx';
export { default as RateCard } from './RateCard.jsx';
export { default as UnseenMeetings } from './UnseenMeetings.jsx';
