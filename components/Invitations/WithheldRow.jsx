import { useOfferInvitation } from '../../hooks/invitations.js';
import { useWords } from '../../hooks/words.js';
import { DateStamp, Row, Stamp } from '../global/index.js';

/** An event or poll that imported members have yet to be invited to. */
function WithheldRow({ invitation }) {
  const { t, format } = useWords();
  const { startsAt, members } = invitation;
  const title = format.eventName(invitation);
  const { offer, busy } = useOfferInvitation({ ...invitation, title });
  return (
    <Row
      leading={
        startsAt ? <DateStamp date={startsAt} /> : <Stamp icon="mail-outline" />
      }
      title={t('tally.withheld.inviteTo', { title })}
      subtitle={t('tally.withheld.count', { count: members.length })}
      onPress={busy ? undefined : offer}
    />
  );
}

export default WithheldRow;
