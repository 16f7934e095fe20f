export { default as NeverMember } from './NeverMember.jsx';
export { default as PeriodsForm } from './PeriodsForm.jsx';
