import { Screen } from '../components/global/index.js';

function Calendar() {
  return <Screen />;
}

export default Calendar;
