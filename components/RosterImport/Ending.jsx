import { useToldApart } from '../../hooks/namesakes.js';
import { useWords } from '../../hooks/words.js';
import { describeSeat } from '../../utils/rosterPreview.js';
import { FirstFew, Panel, Row } from '../global/index.js';

/** The seats and offices that a year's file no longer has. */
function Ending({ seats }) {
  const { t } = useWords();
  const named = useToldApart(seats);
  if (seats.length === 0) return null;
  return (
    <Panel icon="exit-outline" title={t('roster.ending')}>
      <FirstFew items={named}>
        {({ memberId, name, committeeId, committee, role }) => (
          <Row
            key={[memberId, committeeId].join()}
            title={name}
            subtitle={
              committee ? describeSeat(t, { name: committee, role }) : role
            }
          />
        )}
      </FirstFew>
    </Panel>
  );
}

export default Ending;
