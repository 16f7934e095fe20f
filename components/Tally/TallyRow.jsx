import { dateOf } from '../../common/time.js';
import { useWords } from '../../hooks/words.js';
import { Avatar, Pill, Row, Text } from '../global/index.js';
import CallButton from './CallButton.jsx';

function TallyRow({ entry, today, onPress }) {
  const { t, format } = useWords();
  const { name, via, comment, guests, answeredAt, phone, spared } = entry;
  const notInvited = spared === 'notInvited';
  const note = entry.active === false ? 'deactivated' : spared;
  const briefly = time =>
    dateOf(time) === today ? format.time(time) : format.day(time);
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={
        via ? `${t(`tally.via.${via}`)} · ${briefly(answeredAt)}` : phone
      }
      badge={
        notInvited ? (
          <Pill tone="waiting" label={t('tally.withheld.notInvited')} />
        ) : (
          guests > 0 && <Pill label={t('tally.guests', { count: guests })} />
        )
      }
      action={phone && <CallButton name={name} phone={phone} />}
      onPress={onPress}
    >
      {comment && <Text>{t('tally.quote', { comment })}</Text>}
      {note && !notInvited && (
        <Text color="muted">{t(`tally.spared.${note}`)}</Text>
      )}
    </Row>
  );
}

export default TallyRow;
