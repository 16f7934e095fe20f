import { useOfficers } from '../../hooks/years.js';
import { PreparedHint } from '../global/index.js';

const changesSeats = ({ committees, replaces }) =>
  committees.length > 0 || 'position' in replaces;

function SeatsHint({ rows }) {
  const { data: officers } = useOfficers();
  return (
    rows.some(changesSeats) && <PreparedHint from={officers?.nextSeatsOn} />
  );
}

export default SeatsHint;
