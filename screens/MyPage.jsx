import { OwnAttendance } from '../components/Attendance/index.js';
import {
  Column,
  Columns,
  Hero,
  HeroLine,
  LanguageChoice,
  Panel,
  Screen,
} from '../components/global/index.js';
import {
  Account,
  CalendarFeed,
  ContactSharing,
  DemoBanner,
} from '../components/MyPage/index.js';
import { NotificationSettings } from '../components/Notifications/index.js';
import { useCan, useClub, useMe } from '../hooks/account.js';
import { useOwnHistory, useUsualPeriods } from '../hooks/attendance.js';
import { useWords } from '../hooks/words.js';

function MyPage() {
  const { t } = useWords();
  const club = useClub();
  const me = useMe();
  const attends = useCan('meetings.attend');

  const history = useOwnHistory(useUsualPeriods().thisYear);
  return (
    <Screen wide query={history}>
      <DemoBanner />
      <Columns>
        <Column>
          <Hero eyebrow={club.name} title={me.name}>
            <HeroLine icon="key-outline">
              {t('signIn.clubCodeIs', { code: club.code })}
            </HeroLine>
          </Hero>
          {attends && <OwnAttendance />}
        </Column>
        <Column>
          <NotificationSettings />
          <ContactSharing />
          <CalendarFeed />
          <Panel padded icon="language-outline" title={t('general.language')}>
            <LanguageChoice />
          </Panel>
          <Account />
        </Column>
      </Columns>
    </Screen>
  );
}

export default MyPage;
