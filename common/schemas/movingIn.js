import { welcomeGroups } from '../welcome.js';
import { choice, record, REQUIRED } from './fields.js';

export const welcomeSchema = record({
  to: choice(welcomeGroups).required(REQUIRED),
});

export const optionalSteps = ['settings', 'book', 'welcome'];

export const skipSchema = record({
  step: choice(optionalSteps).required(REQUIRED),
});
