import { useWords } from '../../hooks/words.js';
import { holdersOf } from '../../utils/seats.js';
import { NameList, Row } from '../global/index.js';

/** Who has a role in these `seats`, and who has it in the `current` ones if that differs. */
function RoleRow({ role, label, seats, current = [], people, onPress }) {
  const { t } = useWords();
  const ids = new Set(holdersOf(seats, role));
  const now = current.filter(seat => seat.role === role);
  const differs =
    now.length !== ids.size || now.some(({ memberId }) => !ids.has(memberId));

  return (
    <Row
      title={label}
      subtitle={ids.size === 0 && t('years.nobody')}
      onPress={onPress}
    >
      <NameList members={people.filter(({ id }) => ids.has(id))} />
      {differs && <NameList label={t('years.atPresent')} members={now} />}
    </Row>
  );
}

export default RoleRow;
