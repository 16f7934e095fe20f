import { useWords } from '../../hooks/words.js';
import { Avatar, Pill, Row, Text } from '../global/index.js';

function TallyRow({ entry: { name, via, comment, guests, answeredAt } }) {
  const { t, format } = useWords();
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={
        via && `${t(`tally.via.${via}`)} · ${format.dayTime(answeredAt)}`
      }
      badge={
        guests > 0 && <Pill label={t('tally.guests', { count: guests })} />
      }
    >
      {comment && <Text>{t('tally.quote', { comment })}</Text>}
    </Row>
  );
}

export default TallyRow;
