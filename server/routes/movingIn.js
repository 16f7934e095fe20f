import { skipSchema, welcomeSchema } from '../../common/schemas/movingIn.js';
import { welcomeGroup, welcomeMember } from '../actions/welcomes.js';
import { skipStep } from '../queries/firstSteps.js';
import { whole } from '../queries/fragments.js';
import { listWelcomes } from '../queries/welcomes.js';

export default [
  {
    route: 'GET /welcome',
    access: 'members.manage',
    handle: async ({ db }) => whole(await listWelcomes(db)),
  },
  {
    route: 'POST /welcome',
    access: 'members.manage',
    body: welcomeSchema,
    handle: async ({ db, body, now }) => ({
      sent: await welcomeGroup(db, body.to, now),
    }),
  },
  {
    route: 'POST /members/:id/welcome',
    access: 'members.manage',
    handle: async ({ db, params, now }) => ({
      sent: await welcomeMember(db, params.id, now),
    }),
  },
  {
    route: 'POST /todo/skip',
    access: 'club.manage',
    noHistory: 'It changes no record, only what Admin suggests',
    body: skipSchema,
    async handle({ db, body }) {
      await skipStep(db, body.step);
    },
  },
];
