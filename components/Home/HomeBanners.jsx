import { DoorDuty } from '../Door/index.js';
import { MailHeld } from '../global/index.js';
import { NotificationsBanner } from '../Notifications/index.js';
import CancelledMeetings from './CancelledMeetings.jsx';

function HomeBanners({ home }) {
  return (
    <>
      <MailHeld since={home.mailHeldSince} />
      <DoorDuty doors={home.doors} />
      <NotificationsBanner />
      <CancelledMeetings events={home.cancelledMeetings} />
    </>
  );
}

export default HomeBanners;
