export { default as CommitteeFilter } from './CommitteeFilter.jsx';
export { default as MemberRow } from './MemberRow.jsx';
export { default as NameList } from './NameList.jsx';
export { default as NobodyFound } from './NobodyFound.jsx';
export { default as RosterSummary } from './RosterSummary.jsx';
