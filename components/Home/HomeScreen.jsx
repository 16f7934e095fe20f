import { useHome } from '../../hooks/home.js';
import { useWide } from '../../hooks/layout.js';
import { Loaded, Screen } from '../global/index.js';
import { DemoBanner } from '../MyPage/index.js';
import Greeting from './Greeting.jsx';
import HomeBanners from './HomeBanners.jsx';

/** What everyone's Home has. `children` is a function of its data. */
function HomeScreen({ actions, tellsProgress, children }) {
  const query = useHome();
  const atDesk = useWide();
  // Always there: it is the way to another club, and to signing out.
  const greeting = <Greeting actions={actions} />;
  return (
    <Screen
      wide
      query={query}
      heading={atDesk && greeting}
      tellsProgress={tellsProgress}
    >
      {!atDesk && greeting}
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
