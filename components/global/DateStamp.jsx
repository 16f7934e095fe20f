import { toDay } from '../../common/time.js';
import { useWords } from '../../hooks/words.js';
import Stamp from './Stamp.jsx';

function DateStamp({ date }) {
  const { format } = useWords();
  return (
    <Stamp caption={format.shortMonth(date)} figure={toDay(date).getDate()} />
  );
}

export default DateStamp;
