import PollDetail from '../../screens/PollDetail.jsx';
import PollEditor from '../../screens/PollEditor.jsx';
import Polls from '../../screens/Polls.jsx';

export default [
  { name: 'Polls', path: 'polls', screen: Polls, title: 'polls.title' },
  {
    name: 'PollDetail',
    path: 'polls/:id',
    screen: PollDetail,
    title: 'polls.detail',
  },
  {
    name: 'NewPoll',
    path: 'polls/new',
    screen: PollEditor,
    title: 'polls.new',
    secretariat: true,
  },
  {
    name: 'EditPoll',
    path: 'polls/:id/edit',
    screen: PollEditor,
    title: 'polls.edit',
    secretariat: true,
  },
];
