import { useOfferInvitation } from '../../hooks/invitations.js';
import { useWords } from '../../hooks/words.js';
import { Button, Text } from '../global/index.js';

/** On a tally, a way to invite those whom an import added since the invitation went. */
function WithheldOffer({ event: { id, title, tally } }) {
  const { t } = useWords();
  const members = tally.noReply.filter(({ spared }) => spared === 'notInvited');
  const { offer, busy } = useOfferInvitation({ eventId: id, title, members });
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
