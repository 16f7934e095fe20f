export { default as AnswerFields } from './AnswerFields.jsx';
export { default as AnswerLines } from './AnswerLines.jsx';
export { default as AnswerTotals } from './AnswerTotals.jsx';
export { default as DetailsMissing } from './DetailsMissing.jsx';
