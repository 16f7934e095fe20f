import { withWas } from '../../common/edits.js';
import { mealsSchema } from '../../common/schemas/meals.js';
import { noteMeals } from '../actions/meals.js';
import { theEvent } from './subjects.js';

export default [
  {
    route: 'PATCH /events/:id/meals',
    access: 'events.manage',
    on: theEvent,
    body: withWas(mealsSchema),
    handle: ({ db, params, body, now }) => noteMeals(db, params.id, body, now),
  },
];
