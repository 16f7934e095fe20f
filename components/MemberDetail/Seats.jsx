import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/words.js';
import { Panel, Row } from '../global/index.js';

function Seats({ committees }) {
  const { t } = useWords();
  const navigation = useNavigation();
  if (committees.length === 0) return null;

  return (
    <Panel icon="git-network-outline" title={t('members.committees')}>
      {committees.map(({ id, name, role }) => (
        <Row
          key={id}
          title={name}
          subtitle={t(`committees.role.${role}`)}
          onPress={() => navigation.navigate('CommitteeDetail', { id })}
        />
      ))}
    </Panel>
  );
}

export default Seats;
