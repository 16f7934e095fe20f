import { Screen } from '../components/global/index.js';
import {
  Greeting,
  NextMeeting,
  Shortcuts,
  Unanswered,
} from '../components/Home/index.js';
import { useHome } from '../hooks/home.js';

function Home() {
  return (
    <Screen query={useHome()}>
      {home => (
        <>
          <Greeting />
          <NextMeeting event={home.nextMeeting} />
          <Unanswered
            items={home.unanswered.filter(
              ({ id }) => id !== home.nextMeeting?.id,
            )}
          />
          <Shortcuts />
        </>
      )}
    </Screen>
  );
}

export default Home;
