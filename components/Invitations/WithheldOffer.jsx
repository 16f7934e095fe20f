import { useOfferInvitation } from '../../hooks/invitations.js';
import { useWords } from '../../hooks/words.js';
import { Button, Text } from '../global/index.js';

/** A way to invite to an `event` or a `poll` those whom an import has added since. */
function WithheldOffer({ event, poll }) {
  const { t, format } = useWords();
  const silent = event ? event.tally.noReply : poll.notAnswered;
  const members = silent.filter(({ spared }) => spared === 'notInvited');
  const { offer, busy } = useOfferInvitation({
    eventId: event?.id,
    pollId: poll?.id,
    title: event ? format.eventName(event) : poll.title,
    members,
  });
  const count = members.length;
  if (count === 0) return null;
  return (
    <>
      <Text>{t('tally.withheld.count', { count })}</Text>
      <Button
        icon="mail-outline"
        label={t('tally.withheld.invite', { count })}
        busy={busy}
        onPress={offer}
      />
    </>
  );
}

export default WithheldOffer;
