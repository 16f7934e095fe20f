export { default as LeftOut } from './LeftOut.jsx';
export { default as RowOptions } from './RowOptions.jsx';
export { default as SheetFooter } from './SheetFooter.jsx';
export { default as SheetHeading } from './SheetHeading.jsx';
export { default as SheetRow } from './SheetRow.jsx';
