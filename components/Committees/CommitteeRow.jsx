import { useNavigation } from '@react-navigation/native';
import { committeeRoles } from '../../common/schemas/committees.js';
import { useWords } from '../../hooks/words.js';
import { NameList, Row, Text } from '../global/index.js';

function CommitteeRow({ committee: { id, name, members }, year }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Row
      title={
        <Text size="lead" bold>
          {name}
        </Text>
      }
      subtitle={members.length === 0 && t('committees.nobody')}
      onPress={() => navigation.navigate('CommitteeDetail', { id, year })}
    >
      {committeeRoles.map(role => (
        <NameList
          key={role}
          label={t(`committees.holders.${role}`)}
          members={members.filter(member => member.role === role)}
        />
      ))}
    </Row>
  );
}

export default CommitteeRow;
