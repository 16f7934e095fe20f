export { default as MergeDialog } from './MergeDialog.jsx';
export { default as RemovalPanel } from './RemovalPanel.jsx';
