import { limits } from '../limits.js';
import { record, wholeNumber } from './fields.js';

const meals = whenBlank =>
  wholeNumber(0, limits.meals).transform(value =>
    value === '' ? whenBlank : value,
  );

export const mealsSchema = record({
  extra: meals(0),
  ordered: meals(null).nullable(),
});
