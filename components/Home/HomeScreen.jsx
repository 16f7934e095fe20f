import { useHome } from '../../hooks/home.js';
import { Loaded, Screen } from '../global/index.js';
import { DemoBanner } from '../MyPage/index.js';
import Greeting from './Greeting.jsx';
import HomeBanners from './HomeBanners.jsx';

/** What everyone's Home has. `children` is a function of its data. */
function HomeScreen({ actions, children }) {
  const query = useHome();
  return (
    <Screen wide query={query}>
      {/* Always there: it is the way to another club, and to signing out. */}
      <Greeting actions={actions} />
      <Loaded query={query}>
        {home => (
          <>
            <HomeBanners home={home} />
            {children(home)}
            <DemoBanner />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export default HomeScreen;
