export { default as ChairFields } from './ChairFields.jsx';
export { default as ClubFields } from './ClubFields.jsx';
export { default as OfficeFields } from './OfficeFields.jsx';
export { default as RuleFields } from './RuleFields.jsx';
export { default as SaveSettings } from './SaveSettings.jsx';
