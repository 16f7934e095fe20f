export { default as ConfirmImport } from './ConfirmImport.jsx';
export { default as Doubts } from './Doubts.jsx';
export { default as LeaveOutButton } from './LeaveOutButton.jsx';
export { default as Problems } from './Problems.jsx';
export { default as Skipped } from './Skipped.jsx';
export { default as Source } from './Source.jsx';
export { default as Start } from './Start.jsx';
export { default as VerdictHero } from './VerdictHero.jsx';
