export default [
  {
    route: 'GET /health',
    access: 'public',
    handle: ({ database }) => database.one('select true as ok'),
  },
];
