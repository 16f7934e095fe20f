import { useSettleDouble } from '../../hooks/makeups.js';
import { useDistinctName } from '../../hooks/namesakes.js';
import { useWords } from '../../hooks/words.js';
import { Row, Stamp } from '../global/index.js';

function DoubledMakeup({ double }) {
  const { t, format } = useWords();
  const name = useDistinctName({ id: double.memberId, name: double.name });
  const settle = useSettleDouble({ ...double, name });
  return (
    <Row
      leading={<Stamp icon="copy-outline" />}
      title={t('makeups.double.todo', { name })}
      subtitle={`${double.visitedClub} · ${format.date(double.date)}`}
      onPress={() => settle.isPending || settle.mutate()}
    />
  );
}

export default DoubledMakeup;
