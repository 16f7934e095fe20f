import { useState } from 'react';
import { View } from 'react-native';
import { useTakesReplies, useToday } from '../../hooks/clubTime.js';
import { useMailHeldSince } from '../../hooks/office.js';
import { useEveryone } from '../../hooks/tally.js';
import { useWords } from '../../hooks/words.js';
import { allows } from '../../utils/rights.js';
import { peopleIn } from '../../utils/tally.js';
import { MailHeld, Panel, Text } from '../global/index.js';
import { WithheldOffer } from '../Invitations/index.js';
import { MealsPanel } from '../Meals/index.js';
import { WriteToAttenders } from '../Notices/index.js';
import { AnswerTotals } from '../Questions/index.js';
import CallerRow from './CallerRow.jsx';
import ReplyExport from './ReplyExport.jsx';
import SearchableRows from './SearchableRows.jsx';
import PhonedReply from './PhonedReply.jsx';
import Reminding from './Reminding.jsx';
import TallyCounts from './TallyCounts.jsx';
import TallyRow from './TallyRow.jsx';
import Unreached from './Unreached.jsx';

function Tally({ event }) {
  const { t } = useWords();
  const { tally } = event;
  const today = useToday();
  const open = useTakesReplies(event);
  const offers = verb => open && allows(event, verb);
  const enters = event.status === 'scheduled' && allows(event, 'replies.enter');
  const everyone = useEveryone(tally);
  const mailHeldSince = useMailHeldSince();
  // Chosen once, so that a reply coming in never swaps the list under a finger.
  const [group, setGroup] = useState(
    ['attending', 'absent'].find(name => tally[name].length > 0) ?? 'noReply',
  );
  const [phoned, setPhoned] = useState(null);

  function rowOf(entry, wasSearchedFor) {
    const editable = enters && entry.active !== false;
    const onPress = editable ? () => setPhoned(entry) : undefined;
    // In the list of one answer, a tap on the other would take the row from under the finger.
    return editable && wasSearchedFor ? (
      <CallerRow
        key={entry.memberId}
        eventId={event.id}
        entry={entry}
        today={today}
        onPress={onPress}
      />
    ) : (
      <TallyRow
        questions={event.questions}
        key={entry.memberId}
        showsAnswer={wasSearchedFor}
        entry={entry}
        today={today}
        onPress={onPress}
      />
    );
  }

  return (
    <>
      <MailHeld since={mailHeldSince} />
      <Panel icon="people-outline" title={t('tally.title')}>
        <View className="gap-2.5 p-3">
          <TallyCounts tally={tally} group={group} onChoose={setGroup} />
          <Text bold>{t('tally.headCount', tally)}</Text>
          {event.expectSilent && (
            <Text>{t('meals.assumed', { count: tally.assumed })}</Text>
          )}
          {offers('members.manage') && <WithheldOffer event={event} />}
          {offers('events.manage') && <Reminding event={event} />}
          {enters && <Text color="muted">{t('tally.phonedHint')}</Text>}
        </View>
        <SearchableRows
          key={group}
          entries={peopleIn(tally, group)}
          among={everyone}
        >
          {rowOf}
        </SearchableRows>
      </Panel>
      <MealsPanel event={event} />
      <AnswerTotals questions={tally.questions} people={tally.attending} />
      {allows(event, 'events.manage') && <Unreached event={event} />}
      {allows(event, 'notices.manage') && <WriteToAttenders event={event} />}
      <ReplyExport event={event} />
      {phoned && (
        <PhonedReply
          eventId={event.id}
          questions={event.questions}
          entry={phoned}
          onClose={() => setPhoned(null)}
        />
      )}
    </>
  );
}

export default Tally;
