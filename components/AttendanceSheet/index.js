export { default as LeftoverTicks } from './LeftoverTicks.jsx';
export { default as SheetFooter } from './SheetFooter.jsx';
export { default as SheetHeading } from './SheetHeading.jsx';
export { default as SheetRow } from './SheetRow.jsx';
export { default as SheetWarnings } from './SheetWarnings.jsx';
