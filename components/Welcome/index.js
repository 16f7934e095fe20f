export { default as AboutWelcome } from './AboutWelcome.jsx';
export { default as SendToGroup } from './SendToGroup.jsx';
export { default as StandingChoice } from './StandingChoice.jsx';
export { default as StandingRow } from './StandingRow.jsx';
