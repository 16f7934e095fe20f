export default {
  'PATCH /events/:id/meals': ({ event }) => ({
    params: [event],
    json: { extra: 2, ordered: 40, was: {} },
  }),
};
