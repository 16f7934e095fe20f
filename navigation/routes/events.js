export default [
  {
    name: 'NewSeries',
    path: 'series/new',
    screen: 'SeriesEditor',
    title: 'series.new',
    verb: 'events.manage',
  },
  { name: 'EventDetail', path: 'events/:id', title: 'events.detail' },
  {
    name: 'NewEvent',
    path: 'events/new',
    screen: 'EventEditor',
    title: 'events.new',
    verb: 'events.manage',
  },
  {
    name: 'EditEvent',
    path: 'events/:id/edit',
    screen: 'EventEditor',
    title: 'events.edit',
    verb: 'events.manage',
  },
];
