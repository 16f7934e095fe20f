export { default as CallButton } from './CallButton.jsx';
export { default as NameList } from './NameList.jsx';
export { default as PhonedReply } from './PhonedReply.jsx';
export { default as Reminding } from './Reminding.jsx';
export { default as Tally } from './Tally.jsx';
export { default as TallyCounts } from './TallyCounts.jsx';
export { default as TallyRow } from './TallyRow.jsx';
export { default as Unreached } from './Unreached.jsx';
