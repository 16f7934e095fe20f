export { default as CancelledMeetings } from './CancelledMeetings.jsx';
export { default as Greeting } from './Greeting.jsx';
export { default as MemberHome } from './MemberHome.jsx';
export { default as OfficeHome } from './OfficeHome.jsx';
export { default as WeeklyWork } from './WeeklyWork.jsx';
