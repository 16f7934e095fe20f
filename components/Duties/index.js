export { default as OwnCommittee } from './OwnCommittee.jsx';
export { default as Reports } from './Reports.jsx';
