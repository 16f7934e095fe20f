export { default as ChangeWarning } from './ChangeWarning.jsx';
export { default as EventBasics } from './EventBasics.jsx';
export { default as EventNumber } from './EventNumber.jsx';
export { default as EventTimes } from './EventTimes.jsx';
export { default as NumberField } from './NumberField.jsx';
export { default as ReminderChoice } from './ReminderChoice.jsx';
export { default as SilenceChoice } from './SilenceChoice.jsx';
