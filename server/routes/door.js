import { withWas } from '../../common/edits.js';
import { tapSchema, visitorSchema } from '../../common/schemas/door.js';
import { withDoubleCheck } from '../../common/schemas/doubles.js';
import { saveTap } from '../actions/arrivals.js';
import { addVisitor, editVisitor, removeVisitor } from '../actions/visitors.js';
import { findDoor } from '../queries/door.js';
import { theEvent } from './subjects.js';

const AT_THE_DOOR = { access: 'door.keep', on: theEvent };

export default [
  {
    route: 'GET /events/:id/door',
    ...AT_THE_DOOR,
    handle: ({ db, member, params, now }) =>
      findDoor(db, member, params.id, now),
  },
  {
    route: 'PUT /events/:id/arrivals/:memberId',
    ...AT_THE_DOOR,
    body: tapSchema,
    handle: ({ db, params: { id, memberId }, body, now }) =>
      saveTap(db, { ...body, eventId: id, memberId, via: 'door' }, now),
  },
  {
    route: 'POST /events/:id/visitors',
    ...AT_THE_DOOR,
    body: withDoubleCheck(visitorSchema),
    status: 201,
    handle: ({ db, member, params, body }) =>
      addVisitor(db, member, params.id, body),
  },
  {
    route: 'PATCH /events/:id/visitors/:visitorId',
    ...AT_THE_DOOR,
    body: withWas(visitorSchema.partial()),
    handle: ({ db, member, params, body }) =>
      editVisitor(db, member, params.id, params.visitorId, body),
  },
  {
    route: 'DELETE /events/:id/visitors/:visitorId',
    ...AT_THE_DOOR,
    handle: ({ db, member, params }) =>
      removeVisitor(db, member, params.id, params.visitorId),
  },
];
