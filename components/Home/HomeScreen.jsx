import { useHome } from '../../hooks/home.js';
import { DoorDuty } from '../Door/index.js';
import { Loaded, MailHeld, Screen } from '../global/index.js';
import { DemoBanner } from '../MyPage/index.js';
import { NotificationsBanner } from '../Notifications/index.js';
import CancelledMeetings from './CancelledMeetings.jsx';
import Greeting from './Greeting.jsx';

/** What everyone's Home has. `children` is a function of its data. */
function HomeScreen({ actions, children }) {
  const query = useHome();
  return (
    <Screen wide query={query}>
      {/* Always there: it is the way to another club, and to signing out. */}
      <Greeting actions={actions} />
      <Loaded query={query}>
        {home => (
          <>
            <MailHeld since={home.mailHeldSince} />
            <DoorDuty doors={home.doors} />
            <NotificationsBanner />
            <CancelledMeetings events={home.cancelledMeetings} />
            {children(home)}
            <DemoBanner />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export default HomeScreen;
