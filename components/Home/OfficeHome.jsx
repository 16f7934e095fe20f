import { useTodo } from '../../hooks/attendance.js';
import { useDeskMeeting } from '../../hooks/desk.js';
import { useWide } from '../../hooks/layout.js';
import { isMissing } from '../../utils/failures.js';
import { Todo } from '../Admin/index.js';
import { BulletinPanel } from '../Bulletin/index.js';
import { Column, Columns, Loaded, Unloaded } from '../global/index.js';
import { LatestNotices } from '../Notices/index.js';
import { SomeoneRang } from '../Tally/index.js';
import DeskHero from './DeskHero.jsx';
import NextMeeting from './NextMeeting.jsx';
import OwnRate from './OwnRate.jsx';
import Shortcuts from './Shortcuts.jsx';
import Unanswered from './Unanswered.jsx';

/** The secretariat's Home: the club's work, and then what every member has. */
function OfficeHome({ home, weeklyWork }) {
  const wide = useWide();
  const desk = useDeskMeeting(home.deskMeetingId);
  const todo = useTodo();
  const meeting = desk.data?.tally && desk.data;
  const notices = <LatestNotices notices={home.announcements} />;

  return (
    <>
      {home.deskMeetingId ? (
        <Loaded query={desk}>
          {() => meeting && <DeskHero key={meeting.id} event={meeting} />}
        </Loaded>
      ) : (
        <NextMeeting home={home} />
      )}
      <Columns>
        {(meeting || wide) && (
          <Column share="main">
            {meeting && <SomeoneRang key={meeting.id} event={meeting} />}
            {wide && notices}
            {wide && <Shortcuts />}
          </Column>
        )}
        <Column>
          {!wide && weeklyWork}
          {todo.data && <Todo todo={todo.data} />}
          {isMissing(todo) && <Unloaded query={todo} />}
          <BulletinPanel />
          {home.deskMeetingId && <NextMeeting home={home} />}
          <Unanswered home={home} />
          <OwnRate home={home} />
          {!wide && <Shortcuts />}
          {!wide && notices}
        </Column>
      </Columns>
    </>
  );
}

export default OfficeHome;
