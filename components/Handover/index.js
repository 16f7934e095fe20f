export { default as PredecessorFields } from './PredecessorFields.jsx';
export { default as SuccessorFields } from './SuccessorFields.jsx';
