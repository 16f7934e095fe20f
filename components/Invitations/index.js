export { default as WithheldOffer } from './WithheldOffer.jsx';
export { default as WithheldRow } from './WithheldRow.jsx';
