export { default as BookActions } from './BookActions.jsx';
export { default as BookKey } from './BookKey.jsx';
export { default as BookTable } from './BookTable.jsx';
export { default as MarkDialog } from './MarkDialog.jsx';
