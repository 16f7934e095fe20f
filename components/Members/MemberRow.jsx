import { useNavigation } from '@react-navigation/native';
import { Avatar, Row } from '../global/index.js';

function MemberRow({ id, name, subtitle, action }) {
  const navigation = useNavigation();
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={subtitle}
      action={action}
      onPress={() => navigation.navigate('MemberDetail', { id })}
    />
  );
}

export default MemberRow;
