import { CHECK_IN_PATH } from '../../common/addresses.js';
import { checkIn, newCheckInToken, readCheckIn } from '../actions/checkIn.js';
import { theEvent } from './subjects.js';

export default [
  {
    route: 'GET /events/:id/check-in-code',
    access: 'door.keep',
    on: theEvent,
    async handle({ db, member, params: { id }, now, publicUrl }) {
      const token = await newCheckInToken(db, member, id, now);
      return {
        url: `${publicUrl}${CHECK_IN_PATH}/${id}/${token}?club=${db.club.code}`,
      };
    },
  },
  {
    route: 'GET /events/:id/check-in/:token',
    access: 'club.use',
    handle: ({ db, member, params, now }) =>
      readCheckIn(db, member, params, now),
  },
  {
    route: 'PUT /events/:id/check-in/:token',
    access: 'club.use',
    noHistory: 'An arrival is its own record of who, when and how',
    handle: ({ db, member, params, now }) => checkIn(db, member, params, now),
  },
];
