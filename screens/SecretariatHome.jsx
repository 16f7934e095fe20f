import { useState } from 'react';
import { LeftoverTicks } from '../components/AttendanceSheet/index.js';
import {
  HomeScreen,
  OfficeHome,
  WeeklyWork,
} from '../components/Home/index.js';
import { BulletinDialog } from '../components/Notices/index.js';

function SecretariatHome() {
  // Its buttons move with the width, and its dialog must not.
  const [bulletin, setBulletin] = useState(null);
  const weeklyWork = <WeeklyWork onBulletin={setBulletin} />;

  return (
    <HomeScreen actions={weeklyWork} tellsProgress={!bulletin}>
      {home => (
        <>
          <LeftoverTicks />
          <OfficeHome home={home} weeklyWork={weeklyWork} />
          {bulletin && (
            <BulletinDialog
              file={bulletin}
              latest={home.announcements}
              linkFiles={home.linksBulletin}
              onClose={() => setBulletin(null)}
            />
          )}
        </>
      )}
    </HomeScreen>
  );
}

export default SecretariatHome;
