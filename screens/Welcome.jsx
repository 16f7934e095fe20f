import { useState } from 'react';
import { dueWelcome } from '../common/welcome.js';
import {
  Empty,
  ListScreen,
  MailHeld,
  NobodyFound,
  Panel,
  SearchBox,
} from '../components/global/index.js';
import {
  AboutWelcome,
  SendToGroup,
  StandingChoice,
  StandingRow,
} from '../components/Welcome/index.js';
import { useWelcomes } from '../hooks/movingIn.js';
import { useMailHeldSince } from '../hooks/office.js';
import { useNameSearch } from '../hooks/search.js';
import { useWords } from '../hooks/words.js';

function Welcome() {
  const { t } = useWords();
  const query = useWelcomes();
  const mailHeldSince = useMailHeldSince();
  const [found, search] = useNameSearch(query.data);
  const [shown, show] = useState('everyone');
  const isShown = ({ standing }) => ['everyone', standing].includes(shown);
  const people = query.data ?? [];
  const unwelcomed = dueWelcome(people, 'unwelcomed');
  const unheard = dueWelcome(people, 'unheard');

  return (
    <ListScreen
      wide
      cellWidth={440}
      query={query}
      items={found?.filter(isShown)}
      keyOf={person => person.memberId}
      header={
        query.data && (
          <>
            <MailHeld since={mailHeldSince} />
            <Panel padded>
              <AboutWelcome />
              <StandingChoice people={people} value={shown} onChange={show} />
              {unheard.some(({ welcomedAt }) => welcomedAt) && (
                <SendToGroup
                  group="unheard"
                  count={unheard.length}
                  look="outline"
                />
              )}
            </Panel>
            <SearchBox onSearch={search} />
          </>
        )
      }
      empty={
        people.some(isShown) ? (
          <NobodyFound />
        ) : (
          <Empty title={t('welcome.nobody')} />
        )
      }
      renderItem={person => <StandingRow person={person} />}
      footer={
        unwelcomed.length > 0 && (
          <SendToGroup group="unwelcomed" count={unwelcomed.length} />
        )
      }
    />
  );
}

export default Welcome;
