import { FirstSteps, Menu } from '../components/Admin/index.js';
import { Screen } from '../components/global/index.js';

function Admin() {
  return (
    <Screen>
      <FirstSteps />
      <Menu />
    </Screen>
  );
}

export default Admin;
