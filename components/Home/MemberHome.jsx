import { Column, Columns } from '../global/index.js';
import { LatestNotices } from '../Notices/index.js';
import NextMeeting from './NextMeeting.jsx';
import OwnRate from './OwnRate.jsx';
import Shortcuts from './Shortcuts.jsx';
import Unanswered from './Unanswered.jsx';

function MemberHome({ home }) {
  return (
    <Columns>
      <Column>
        <NextMeeting home={home} />
        <Unanswered home={home} />
      </Column>
      <Column>
        <OwnRate home={home} />
        <Shortcuts />
        <LatestNotices notices={home.announcements} />
      </Column>
    </Columns>
  );
}

export default MemberHome;
