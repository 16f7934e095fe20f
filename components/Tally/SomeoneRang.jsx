import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useToday } from '../../hooks/clubTime.js';
import { useNameSearch } from '../../hooks/search.js';
import { useEveryone } from '../../hooks/tally.js';
import { useWords } from '../../hooks/words.js';
import {
  FirstFew,
  NobodyFound,
  Panel,
  Row,
  SearchBox,
  Text,
} from '../global/index.js';
import CallerRow from './CallerRow.jsx';
import PhonedReply from './PhonedReply.jsx';

const ROWS_AT_ONCE = 4;

/** A phoned reply, in a search and one tap. */
function SomeoneRang({ event: { id, questions, tally } }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const today = useToday();
  const everyone = useEveryone(tally);
  const [found, search] = useNameSearch(everyone);
  const [phoned, setPhoned] = useState(null);
  const callers = found.filter(({ active }) => active !== false);

  return (
    <Panel icon="call-outline" title={t('desk.someoneRang')}>
      <View className="gap-1.5 border-b border-page p-3">
        <SearchBox label={t('desk.search')} onSearch={search} />
        <Text size="caption" color="muted" className="px-1">
          {t('desk.hint')}
        </Text>
      </View>
      <FirstFew items={callers} few={ROWS_AT_ONCE}>
        {entry => (
          <CallerRow
            key={entry.memberId}
            eventId={id}
            entry={entry}
            today={today}
            onPress={() => setPhoned(entry)}
          />
        )}
      </FirstFew>
      {callers.length === 0 && <NobodyFound />}
      <Row
        title={t('desk.everyone', { count: everyone.length })}
        subtitle={t('desk.counts', {
          attending: tally.attending.length,
          absent: tally.absent.length,
          noReply: tally.noReply.length,
        })}
        onPress={() => navigation.navigate('EventDetail', { id })}
      />
      {phoned && (
        <PhonedReply
          eventId={id}
          questions={questions}
          entry={phoned}
          onClose={() => setPhoned(null)}
        />
      )}
    </Panel>
  );
}

export default SomeoneRang;
