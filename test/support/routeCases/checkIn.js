import { on } from './parts.js';

export default {
  'GET /events/:id/check-in/:token': on('todaysEvent', 'checkInToken'),
  'PUT /events/:id/check-in/:token': on('todaysEvent', 'checkInToken'),
};
