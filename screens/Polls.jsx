import {
  Button,
  Columns,
  Empty,
  Screen,
  ShowMore,
} from '../components/global/index.js';
import { PollGroup } from '../components/Polls/index.js';
import { useCan } from '../hooks/account.js';
import { usePolls } from '../hooks/polls.js';
import { useWords } from '../hooks/words.js';

function Polls({ navigation }) {
  const { t } = useWords();
  const canManage = useCan('polls.manage');
  const query = usePolls();

  return (
    <Screen
      wide
      query={query}
      footer={
        canManage && (
          <Button
            icon="add"
            label={t('polls.new')}
            onPress={() => navigation.navigate('NewPoll')}
          />
        )
      }
    >
      {polls => (
        <>
          {polls.length === 0 && (
            <Empty
              icon="options-outline"
              title={t('polls.none')}
              hint={t('polls.noneHint')}
            />
          )}
          <Columns>
            <PollGroup
              icon="options-outline"
              title={t('polls.group.open')}
              polls={polls.filter(({ status }) => status === 'open')}
            />
            <PollGroup
              icon="lock-closed-outline"
              title={t('polls.group.closed')}
              polls={polls.filter(({ status }) => status !== 'open')}
            />
          </Columns>
          {query.hasNextPage && (
            <ShowMore
              busy={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          )}
        </>
      )}
    </Screen>
  );
}

export default Polls;
