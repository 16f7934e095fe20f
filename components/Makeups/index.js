export { default as Decide } from './Decide.jsx';
export { default as MakeupRow } from './MakeupRow.jsx';
export { default as MemberField } from './MemberField.jsx';
export { default as OpenSheet } from './OpenSheet.jsx';
export { default as Rejection } from './Rejection.jsx';
export { default as Reopen } from './Reopen.jsx';
export { default as VisitFields } from './VisitFields.jsx';
export { default as Withdraw } from './Withdraw.jsx';
