export { default as LeaveRow } from './LeaveRow.jsx';
export { default as Leaves } from './Leaves.jsx';
export { default as NewLeave } from './NewLeave.jsx';
