export { default as AddToCalendar } from './AddToCalendar.jsx';
export { default as EventReply } from './EventReply.jsx';
export { default as LateChange } from './LateChange.jsx';
export { default as Manage } from './Manage.jsx';
export { default as WaysOut } from './WaysOut.jsx';
