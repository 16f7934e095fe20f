export { default as PollGroup } from './PollGroup.jsx';
