export { default as Activation } from './Activation.jsx';
export { default as KindField } from './KindField.jsx';
export { default as MemberFields } from './MemberFields.jsx';
