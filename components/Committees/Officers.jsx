import { useWords } from '../../hooks/words.js';
import { useOfficers } from '../../hooks/years.js';
import { FirstFew, Panel } from '../global/index.js';
import SeatRow from './SeatRow.jsx';

function Officers({ year }) {
  const { t } = useWords();
  const officers = useOfficers(year).data?.members ?? [];
  if (officers.length === 0) return null;

  return (
    <Panel icon="ribbon-outline" title={t('years.officers')}>
      <FirstFew items={officers} few={3}>
        {seat => <SeatRow key={seat.memberId} seat={seat} role={seat.role} />}
      </FirstFew>
    </Panel>
  );
}

export default Officers;
