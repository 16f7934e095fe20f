import { Refusal } from '../Refusal.js';
import { check } from './check.js';

export function accept(schema, input, context) {
  const { value, problems } = check(schema, input, context);
  if (problems) throw Refusal.ofFields(problems);
  return value;
}
