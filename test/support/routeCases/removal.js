import { on } from './parts.js';

const merging = ({ member, duplicate }) => ({
  params: [member],
  json: { duplicateId: duplicate },
});

export default {
  'POST /members/:id/merge/preview': merging,
  'POST /members/:id/merge': merging,
  'POST /members/:id/delete/preview': on('memberToDelete'),
  'DELETE /members/:id': on('memberToDelete'),
  'POST /members/:id/erase/preview': on('memberToErase'),
  'POST /members/:id/erase': on('memberToErase'),
};
