import {
  eventChangesSchema,
  eventSchema,
  scopeSchema,
} from '../../common/schemas/events.js';
import { periodSchema } from '../../common/schemas/period.js';
import { seriesSchema } from '../../common/schemas/series.js';
import {
  cancelEvent,
  createEvent,
  createSeries,
  editEvent,
} from '../actions/events.js';
import { findEvent, listEvents, listSeries } from '../queries/events.js';
import { whole } from '../queries/fragments.js';

export default [
  {
    route: 'GET /events',
    access: 'member',
    query: periodSchema,
    handle: async ({ db, member, query, now }) =>
      whole(await listEvents(db, member, query, now)),
  },
  {
    route: 'GET /events/:id',
    access: 'member',
    handle: ({ db, member, params, now }) =>
      findEvent(db, member, params.id, now),
  },
  {
    route: 'POST /events',
    access: 'secretariat',
    body: eventSchema,
    status: 201,
    async handle({ db, member, body, now }) {
      const { id } = await createEvent(db, member, body, now);
      return findEvent(db, member, id, now);
    },
  },
  {
    route: 'PATCH /events/:id',
    access: 'secretariat',
    body: eventChangesSchema,
    async handle({ db, member, params, body, now }) {
      await editEvent(db, params.id, body, now);
      return findEvent(db, member, params.id, now);
    },
  },
  {
    route: 'POST /events/:id/cancel',
    access: 'secretariat',
    body: scopeSchema,
    async handle({ db, member, params, body, now }) {
      await cancelEvent(db, params.id, body, now);
      return findEvent(db, member, params.id, now);
    },
  },
  {
    route: 'POST /event-series',
    access: 'secretariat',
    body: seriesSchema,
    status: 201,
    async handle({ db, member, body, now }) {
      const id = await createSeries(db, member, body, now);
      return { id, events: await listSeries(db, member, id, now) };
    },
  },
];
