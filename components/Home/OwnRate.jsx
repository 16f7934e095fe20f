import { useCan } from '../../hooks/account.js';
import { RateCard } from '../Attendance/index.js';

function OwnRate({ home: { rate, months } }) {
  return useCan('meetings.attend') && <RateCard rate={rate} months={months} />;
}

export default OwnRate;
