import { Empty, ListScreen } from '../components/global/index.js';
import { HistoryItem } from '../components/History/index.js';
import { useChanges, useNamed } from '../hooks/history.js';
import { useWords } from '../hooks/words.js';

function History({ route }) {
  const { memberId, eventId, partOf } = route.params ?? {};
  const { t } = useWords();
  const query = useChanges({ memberId, eventId, partOf });
  const named = useNamed(query.data);
  return (
    <ListScreen
      wide
      query={query}
      empty={
        <Empty
          icon="time-outline"
          title={t('history.empty')}
          hint={t('history.emptyHint')}
        />
      }
      renderItem={entry => <HistoryItem entry={entry} named={named} />}
    />
  );
}

export default History;
