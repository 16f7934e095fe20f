export default [
  { name: 'Polls', path: 'polls', title: 'polls.title' },
  { name: 'PollDetail', path: 'polls/:id', title: 'polls.detail' },
  {
    name: 'NewPoll',
    path: 'polls/new',
    screen: 'PollEditor',
    title: 'polls.new',
    verb: 'polls.manage',
  },
  {
    name: 'EditPoll',
    path: 'polls/:id/edit',
    screen: 'PollEditor',
    title: 'polls.edit',
    verb: 'polls.manage',
  },
];
