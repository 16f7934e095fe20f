import { RateCard } from '../components/Attendance/index.js';
import { DoorDuty } from '../components/Door/index.js';
import { LeftoverTicks } from '../components/AttendanceSheet/index.js';
import { Loaded, MailHeld, Screen } from '../components/global/index.js';
import {
  CancelledMeetings,
  Desk,
  Greeting,
  NextMeeting,
  NoMeeting,
  Shortcuts,
  Unanswered,
} from '../components/Home/index.js';
import { DemoBanner } from '../components/MyPage/index.js';
import { LatestNotices } from '../components/Notices/index.js';
import { NotificationsBanner } from '../components/Notifications/index.js';
import { useCan } from '../hooks/account.js';
import { useHome } from '../hooks/home.js';

function Home() {
  const query = useHome();
  const attends = useCan('meetings.attend');
  return (
    <Screen query={query}>
      {/* Always there: it is the way to another club, and to signing out. */}
      <Greeting />
      <Loaded query={query}>
        {home => (
          <>
            <MailHeld since={home.mailHeldSince} />
            <DoorDuty doors={home.doors} />
            <NotificationsBanner />
            <LeftoverTicks />
            <CancelledMeetings events={home.cancelledMeetings} />
            {home.deskMeetingId && (
              <Desk key={home.deskMeetingId} meetingId={home.deskMeetingId} />
            )}
            {home.nextMeeting ? (
              <NextMeeting
                event={home.nextMeeting}
                isOnDesk={home.nextMeeting.id === home.deskMeetingId}
              />
            ) : (
              <NoMeeting afterCancelling={home.cancelledMeetings?.length > 0} />
            )}
            <Unanswered
              items={home.unanswered.filter(
                ({ id }) => id !== home.nextMeeting?.id,
              )}
            />
            {attends && <RateCard rate={home.rate} months={home.months} />}
            <Shortcuts />
            <LatestNotices notices={home.announcements} />
            <DemoBanner />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export default Home;
