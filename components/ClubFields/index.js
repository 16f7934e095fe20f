export { default as FieldDialog } from './FieldDialog.jsx';
export { default as FieldRow } from './FieldRow.jsx';
