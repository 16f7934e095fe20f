import { useState } from 'react';
import { View } from 'react-native';
import { useLeaves } from '../../hooks/leaves.js';
import { useWords } from '../../hooks/words.js';
import { Button, Loaded, Panel, Text } from '../global/index.js';
import LeaveRow from './LeaveRow.jsx';
import NewLeave from './NewLeave.jsx';

/** A member's dated leave, for the secretariat. */
function Leaves({ memberId }) {
  const { t } = useWords();
  const query = useLeaves(memberId);
  const [adding, setAdding] = useState(false);

  return (
    <Panel icon="pause-circle-outline" title={t('leaves.title')}>
      <Loaded query={query}>
        {leaves =>
          leaves.map(leave => <LeaveRow key={leave.id} leave={leave} />)
        }
      </Loaded>
      <View className="gap-3 p-4">
        <Text color="muted">{t('leaves.hint')}</Text>
        <Button
          look="outline"
          icon="add"
          label={t('leaves.add')}
          onPress={() => setAdding(true)}
        />
      </View>
      {adding && (
        <NewLeave memberId={memberId} onClose={() => setAdding(false)} />
      )}
    </Panel>
  );
}

export default Leaves;
