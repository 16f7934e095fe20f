export { default as Agenda } from './Agenda.jsx';
export { default as CancelEvent } from './CancelEvent.jsx';
export { default as EventReply } from './EventReply.jsx';
export { default as LateChange } from './LateChange.jsx';
export { default as Manage } from './Manage.jsx';
