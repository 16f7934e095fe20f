export { default as CommitteeFields } from './CommitteeFields.jsx';
