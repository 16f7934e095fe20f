import { useSavedHome } from '../../hooks/home.js';
import { Screen } from '../global/index.js';
import Greeting from './Greeting.jsx';
import HomeBanners from './HomeBanners.jsx';
import NextMeeting from './NextMeeting.jsx';

/** A member's Home as last read, down to the next meeting. It needs no navigator. */
function SavedHomeTop() {
  const home = useSavedHome();
  return (
    <Screen wide>
      <Greeting />
      {home && <HomeBanners home={home} />}
      {home && <NextMeeting home={home} />}
    </Screen>
  );
}

export default SavedHomeTop;
