import { useWords } from '../../hooks/words.js';
import { briefTime } from '../../utils/tally.js';
import { Avatar, Pill, Row, Text } from '../global/index.js';
import { AnswerLines } from '../Questions/index.js';
import CallButton from './CallButton.jsx';

function TallyRow({ entry, questions, today, showsAnswer, onPress }) {
  const { t, format } = useWords();
  const { name, via, comment, guests, answeredAt, phone, spared } = entry;
  const { answer = 'none', late, enteredBy, assumption } = entry;
  const notInvited = spared === 'notInvited';
  const note = entry.active === false ? 'deactivated' : spared;
  const howAnswered = () =>
    enteredBy ? t('tally.enteredBy', enteredBy) : t(`tally.via.${via}`);
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={
        via
          ? `${howAnswered()} · ${briefTime(format, answeredAt, today)}`
          : phone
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
      {showsAnswer && <Text>{t(`events.state.${answer}`)}</Text>}
      {late && <Text color="waitingDeep">{t('tally.late')}</Text>}
      <AnswerLines questions={questions} reply={entry} />
      {comment && <Text>{t('tally.quote', { comment })}</Text>}
      {assumption && <Text>{t(`tally.assumption.${assumption}`)}</Text>}
      {note && !notInvited && note !== assumption && (
        <Text color="muted">{t(`tally.spared.${note}`)}</Text>
      )}
    </Row>
  );
}

export default TallyRow;
