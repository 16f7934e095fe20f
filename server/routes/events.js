import { withDoubleCheck } from '../../common/schemas/doubles.js';
import {
  eventChangesSchema,
  eventSchema,
  scopeSchema,
} from '../../common/schemas/events.js';
import { withNextNumber } from '../../common/schemas/numbering.js';
import { periodSchema } from '../../common/schemas/period.js';
import { seriesSchema } from '../../common/schemas/series.js';
import { meetingDates } from '../../common/seriesDates.js';
import { holdToPreview, previewOf } from '../actions/eventPreviews.js';
import { createEvent, createSeries, editEvent } from '../actions/events.js';
import {
  cancelEvent,
  deleteEvent,
  restoreEvent,
} from '../actions/eventStatus.js';
import { refuseRetired } from '../actions/retirement.js';
import {
  findEvent,
  findEventJson,
  listEvents,
  listNewSeries,
} from '../queries/events.js';
import { whole } from '../queries/fragments.js';
import { textBytesOf } from '../rules/events.js';
import { jsonText } from './responders.js';
import { theDraft, theEvent } from './subjects.js';

async function act(action, { db, member, params, now }, { digest, ...input }) {
  const edits = await action(db, member, params.id, input, now);
  if (digest) await holdToPreview(db, edits, digest, now);
}

/** Does something to the path's event, and answers with the event as it then stands. */
const doing = action => async call => {
  const { db, member, params, body, now } = call;
  await act(action, call, body);
  return findEvent(db, member, params.id, now);
};

const MANAGED = { access: 'events.manage', on: theEvent };

/** Does the very same, answers with what came of it, and keeps none of it. */
const previewing = action => ({
  ...MANAGED,
  preview: true,
  handle: ({ db: outside, member, params, body: { digest, ...body }, now }) =>
    outside.rehearse(async db =>
      previewOf(db, await action(db, member, params.id, body, now), now),
    ),
});

export default [
  {
    route: 'GET /events',
    access: 'club.use',
    query: periodSchema,
    handle: async ({ db, member, query, now }) =>
      whole(await listEvents(db, member, query, now)),
  },
  {
    route: 'GET /events/:id',
    access: 'club.use',
    handle: async ({ db, member, params, now }) =>
      jsonText(await findEventJson(db, member, params.id, now)),
  },
  {
    route: 'POST /events',
    access: 'events.manage',
    on: theDraft,
    body: withDoubleCheck(withNextNumber(eventSchema)),
    status: 201,
    async handle({ db, member, body, now }) {
      await refuseRetired(db, body, now);
      const { id } = await createEvent(db, member, body, now);
      return findEvent(db, member, id, now);
    },
  },
  {
    route: 'PATCH /events/:id',
    ...MANAGED,
    body: eventChangesSchema,
    handle: doing(editEvent),
  },
  {
    route: 'POST /events/:id/preview',
    body: eventChangesSchema,
    ...previewing(editEvent),
  },
  {
    route: 'POST /events/:id/cancel',
    ...MANAGED,
    body: scopeSchema,
    handle: doing(cancelEvent),
  },
  {
    route: 'POST /events/:id/cancel/preview',
    body: scopeSchema,
    ...previewing(cancelEvent),
  },
  {
    route: 'POST /events/:id/restore',
    ...MANAGED,
    body: scopeSchema,
    handle: doing(restoreEvent),
  },
  {
    route: 'POST /events/:id/restore/preview',
    body: scopeSchema,
    ...previewing(restoreEvent),
  },
  {
    route: 'DELETE /events/:id',
    ...MANAGED,
    query: scopeSchema,
    handle: call => act(deleteEvent, call, call.query),
  },
  {
    route: 'POST /events/:id/delete/preview',
    body: scopeSchema,
    ...previewing(deleteEvent),
  },
  {
    route: 'POST /event-series',
    access: 'events.manage',
    on: theDraft,
    body: withDoubleCheck(withNextNumber(seriesSchema)),
    long: 'write',
    weigh: ({ body }) => textBytesOf(body) * meetingDates(body).length,
    status: 201,
    async handle({ db, member, body, now }) {
      await refuseRetired(db, body, now);
      const id = await createSeries(db, member, body, now);
      const events = await listNewSeries(db, member, { ...body, id }, now);
      return { id, events };
    },
  },
];
