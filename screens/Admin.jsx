import { Menu } from '../components/Admin/index.js';
import { Screen } from '../components/global/index.js';

function Admin() {
  return (
    <Screen>
      <Menu />
    </Screen>
  );
}

export default Admin;
