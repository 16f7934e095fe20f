import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Avatar from './Avatar.jsx';
import Row from './Row.jsx';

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

// A search draws again only the rows that it changes.
export default memo(MemberRow);
