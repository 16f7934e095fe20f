import { handoverSchema } from '../../common/schemas/handover.js';
import { handOver } from '../actions/handover.js';

export default [
  {
    route: 'POST /members/:id/handover',
    access: 'members.manage',
    body: handoverSchema,
    handle: ({ db, params, body, now }) => handOver(db, params.id, body, now),
  },
  {
    route: 'POST /members/:id/handover/preview',
    access: 'members.manage',
    body: handoverSchema,
    preview: true,
    handle: ({ db: outside, params, body, now }) =>
      outside.rehearse(db => handOver(db, params.id, body, now)),
  },
];
