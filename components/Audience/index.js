export { default as AudienceField } from './AudienceField.jsx';
