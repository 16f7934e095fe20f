import { Screen } from '../components/global/index.js';

function Notices() {
  return <Screen />;
}

export default Notices;
