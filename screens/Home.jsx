import { useState } from 'react';
import { DoorDuty } from '../components/Door/index.js';
import { LeftoverTicks } from '../components/AttendanceSheet/index.js';
import { Loaded, MailHeld, Screen } from '../components/global/index.js';
import {
  CancelledMeetings,
  Greeting,
  MemberHome,
  OfficeHome,
  WeeklyWork,
} from '../components/Home/index.js';
import { DemoBanner } from '../components/MyPage/index.js';
import { BulletinDialog } from '../components/Notices/index.js';
import { NotificationsBanner } from '../components/Notifications/index.js';
import { useCan } from '../hooks/account.js';
import { useHome } from '../hooks/home.js';

function Home() {
  const query = useHome();
  const runsClub = useCan('club.manage');
  // Its buttons move with the width, and its dialog must not.
  const [bulletin, setBulletin] = useState(null);
  const weeklyWork = runsClub && <WeeklyWork onBulletin={setBulletin} />;

  return (
    <Screen wide query={query}>
      {/* Always there: it is the way to another club, and to signing out. */}
      <Greeting actions={weeklyWork} />
      <Loaded query={query}>
        {home => (
          <>
            <MailHeld since={home.mailHeldSince} />
            <DoorDuty doors={home.doors} />
            <NotificationsBanner />
            <LeftoverTicks />
            <CancelledMeetings events={home.cancelledMeetings} />
            {runsClub ? (
              <OfficeHome home={home} weeklyWork={weeklyWork} />
            ) : (
              <MemberHome home={home} />
            )}
            <DemoBanner />
            {bulletin && (
              <BulletinDialog
                file={bulletin}
                latest={home.announcements}
                onClose={() => setBulletin(null)}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export default Home;
