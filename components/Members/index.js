export { default as CommitteeFilter } from './CommitteeFilter.jsx';
export { default as RosterSummary } from './RosterSummary.jsx';
