export { default as CommitteeCard } from './CommitteeCard.jsx';
export { default as CommitteeRow } from './CommitteeRow.jsx';
