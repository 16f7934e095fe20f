export default [
  {
    name: 'NewSeries',
    path: 'series/new',
    screen: 'SeriesEditor',
    title: 'series.new',
    secretariat: true,
  },
  { name: 'EventDetail', path: 'events/:id', title: 'events.detail' },
  {
    name: 'NewEvent',
    path: 'events/new',
    screen: 'EventEditor',
    title: 'events.new',
    secretariat: true,
  },
  {
    name: 'EditEvent',
    path: 'events/:id/edit',
    screen: 'EventEditor',
    title: 'events.edit',
    secretariat: true,
  },
];
