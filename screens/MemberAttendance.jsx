import { describePeriod } from '../common/periods.js';
import {
  Counts,
  MeetingResults,
  UnseenMeetings,
} from '../components/Attendance/index.js';
import { Hero, Panel, Screen, Text } from '../components/global/index.js';
import { useMemberHistory } from '../hooks/attendance.js';
import { useWords } from '../hooks/words.js';

const A_YEAR_OF_MEETINGS = 60;

/** The meetings behind one line of the report. */
function MemberAttendance({ route }) {
  const { id, from, to } = route.params;
  const words = useWords();

  return (
    <Screen query={useMemberHistory(id, { from, to })}>
      {history => (
        <>
          <Hero eyebrow={describePeriod(words, history)} title={history.name}>
            <Text size="figure" bold color="white">
              {words.format.rate(history.rate)}
            </Text>
            <Counts counts={history} color="mist" />
          </Hero>
          <UnseenMeetings count={history.meetingsUnseen} />
          <Panel>
            <MeetingResults
              meetings={history.meetings}
              few={A_YEAR_OF_MEETINGS}
            />
          </Panel>
        </>
      )}
    </Screen>
  );
}

export default MemberAttendance;
