export { default as CancelledMeetings } from './CancelledMeetings.jsx';
export { default as Desk } from './Desk.jsx';
export { default as Greeting } from './Greeting.jsx';
export { default as NextMeeting } from './NextMeeting.jsx';
export { default as NoMeeting } from './NoMeeting.jsx';
export { default as Shortcuts } from './Shortcuts.jsx';
export { default as Unanswered } from './Unanswered.jsx';
