import { Button, Empty, ListScreen } from '../components/global/index.js';
import { MakeupRow, Withdraw } from '../components/Makeups/index.js';
import { useMakeups } from '../hooks/makeups.js';
import { useWords } from '../hooks/words.js';

function Makeups({ navigation }) {
  const { t } = useWords();
  return (
    <ListScreen
      query={useMakeups()}
      empty={
        <Empty
          icon="swap-horizontal-outline"
          title={t('makeups.none')}
          hint={t('makeups.noneHint')}
        />
      }
      renderItem={makeup => (
        <MakeupRow makeup={makeup}>
          {makeup.status === 'pending' && (
            <Withdraw key={makeup.id} makeup={makeup} />
          )}
        </MakeupRow>
      )}
      footer={
        <Button
          icon="add"
          label={t('makeups.new')}
          onPress={() => navigation.navigate('NewMakeup')}
        />
      }
    />
  );
}

export default Makeups;
