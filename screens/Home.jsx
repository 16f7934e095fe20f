import { HomeScreen, MemberHome } from '../components/Home/index.js';
import { useCan } from '../hooks/account.js';
import { onDemand } from './onDemand.jsx';

const SecretariatHome = onDemand('SecretariatHome');

function Home() {
  if (useCan('club.manage')) return <SecretariatHome />;
  return <HomeScreen>{home => <MemberHome home={home} />}</HomeScreen>;
}

export default Home;
