import { CommitteeRow } from '../components/Committees/index.js';
import { Button, Empty, ListScreen } from '../components/global/index.js';
import { useCan } from '../hooks/account.js';
import { useCommittees } from '../hooks/committees.js';
import { useWords } from '../hooks/words.js';

function Committees({ navigation }) {
  const { t } = useWords();
  const canManage = useCan('committees.manage');

  return (
    <ListScreen
      query={useCommittees()}
      empty={
        <Empty
          icon="git-network-outline"
          title={t('committees.none')}
          hint={t('committees.noneHint')}
        />
      }
      renderItem={committee => <CommitteeRow committee={committee} />}
      footer={
        canManage && (
          <Button
            icon="add"
            label={t('committees.new')}
            onPress={() => navigation.navigate('NewCommittee')}
          />
        )
      }
    />
  );
}

export default Committees;
