import { withWas } from '../../common/edits.js';
import { yearSeatsSchema } from '../../common/schemas/seats.js';
import { yearSchema } from '../../common/schemas/year.js';
import { changeYear, readOfficers } from '../actions/years.js';
import { clubYear } from '../rules/years.js';

export default [
  {
    route: 'GET /officers',
    access: 'club.use',
    query: yearSchema,
    handle: ({ db, query, now }) =>
      readOfficers(db, clubYear(db.club, now, query.year)),
  },
  {
    route: 'PATCH /seats',
    access: 'committees.manage',
    body: withWas(yearSeatsSchema),
    handle: ({ db, body, now }) =>
      changeYear(db, clubYear(db.club, now, body.year), body),
  },
];
