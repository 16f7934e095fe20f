import { useState } from 'react';
import { View } from 'react-native';
import { useToday } from '../../hooks/clubTime.js';
import { useTakesReplies } from '../../hooks/events.js';
import { useMailHeldSince } from '../../hooks/office.js';
import { useWords } from '../../hooks/words.js';
import { allows } from '../../utils/rights.js';
import { MailHeld, Panel, Text } from '../global/index.js';
import { WithheldOffer } from '../Invitations/index.js';
import { WriteToAttenders } from '../Notices/index.js';
import ReplyExport from './ReplyExport.jsx';
import SearchableRows from './SearchableRows.jsx';
import PhonedReply from './PhonedReply.jsx';
import Reminding from './Reminding.jsx';
import TallyCounts from './TallyCounts.jsx';
import TallyRow from './TallyRow.jsx';
import Unreached from './Unreached.jsx';

const answerOf = { attending: 'attend', absent: 'absent' };

function Tally({ event }) {
  const { t } = useWords();
  const { tally } = event;
  const today = useToday();
  const open = useTakesReplies(event);
  const offers = verb => open && allows(event, verb);
  const mailHeldSince = useMailHeldSince();
  // Chosen once, so that a reply coming in never swaps the list under a finger.
  const [group, setGroup] = useState(
    Object.keys(answerOf).find(name => tally[name].length > 0) ?? 'noReply',
  );
  const [phoned, setPhoned] = useState(null);
  const enterReplyFor = entry => () =>
    setPhoned({ ...entry, answer: answerOf[group] });

  return (
    <>
      <MailHeld since={mailHeldSince} />
      <Panel icon="people-outline" title={t('tally.title')}>
        <View className="gap-2.5 p-3">
          <TallyCounts tally={tally} group={group} onChoose={setGroup} />
          <Text bold>{t('tally.headCount', tally)}</Text>
          {offers('members.manage') && <WithheldOffer event={event} />}
          {offers('events.manage') && <Reminding event={event} />}
          {offers('replies.enter') && (
            <Text color="muted">{t('tally.phonedHint')}</Text>
          )}
        </View>
        <SearchableRows key={group} entries={tally[group]}>
          {entry => (
            <TallyRow
              key={entry.memberId}
              entry={entry}
              today={today}
              onPress={
                offers('replies.enter') && entry.active !== false
                  ? enterReplyFor(entry)
                  : undefined
              }
            />
          )}
        </SearchableRows>
      </Panel>
      {allows(event, 'events.manage') && <Unreached event={event} />}
      {allows(event, 'notices.manage') && <WriteToAttenders event={event} />}
      <ReplyExport event={event} />
      {phoned && (
        <PhonedReply
          eventId={event.id}
          entry={phoned}
          onClose={() => setPhoned(null)}
        />
      )}
    </>
  );
}

export default Tally;
