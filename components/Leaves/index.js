export { default as Leaves } from './Leaves.jsx';
