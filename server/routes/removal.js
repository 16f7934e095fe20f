import { mergeSchema } from '../../common/schemas/removal.js';
import { deleteMember, eraseMember, mergeMembers } from '../actions/removal.js';
import {
  previewDeletion,
  previewErasure,
  previewMerge,
} from '../actions/removalPreviews.js';
import { findMember } from '../queries/members.js';
import { clubYear } from '../rules/years.js';

export default [
  {
    route: 'POST /members/:id/merge',
    access: 'members.manage',
    body: mergeSchema,
    async handle({ db, member, params, body, now }) {
      await mergeMembers(db, member, { ...body, ...params }, now);
      return findMember(db, member, params.id, clubYear(db.club, now));
    },
  },
  {
    route: 'POST /members/:id/merge/preview',
    access: 'members.manage',
    body: mergeSchema,
    preview: true,
    handle: ({ db, member, params, body, now }) =>
      previewMerge(db, member, { ...body, ...params }, now),
  },
  {
    route: 'DELETE /members/:id',
    access: 'members.manage',
    handle: ({ db, member, params, now }) =>
      deleteMember(db, member, params.id, now),
  },
  {
    route: 'POST /members/:id/delete/preview',
    access: 'members.manage',
    preview: true,
    handle: ({ db, member, params, now }) =>
      previewDeletion(db, member, params.id, now),
  },
  {
    route: 'POST /members/:id/erase',
    access: 'members.manage',
    async handle({ db, params }) {
      await eraseMember(db, params.id);
    },
  },
  {
    route: 'POST /members/:id/erase/preview',
    access: 'members.manage',
    preview: true,
    handle: ({ db, params }) => previewErasure(db, params.id),
  },
];
