export { default as AnswerEffects } from './AnswerEffects.jsx';
export { default as QuestionsField } from './QuestionsField.jsx';
