import { useDeferredValue } from 'react';
import { Column, Columns } from '../global/index.js';
import { LatestNotices } from '../Notices/index.js';
import NextMeeting from './NextMeeting.jsx';
import OwnRate from './OwnRate.jsx';
import Shortcuts from './Shortcuts.jsx';
import Unanswered from './Unanswered.jsx';

function MemberHome({ home }) {
  // The meeting's buttons are drawn first.
  const whole = useDeferredValue(true, false);
  return (
    <Columns>
      <Column>
        <NextMeeting home={home} />
        {whole && <Unanswered home={home} />}
      </Column>
      <Column>
        {whole && (
          <>
            <OwnRate home={home} />
            <Shortcuts />
            <LatestNotices notices={home.announcements} />
          </>
        )}
      </Column>
    </Columns>
  );
}

export default MemberHome;
