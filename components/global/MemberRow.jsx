import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWords } from '../../hooks/words.js';
import { unusualKind } from '../../utils/membership.js';
import Avatar from './Avatar.jsx';
import Pill from './Pill.jsx';
import Row from './Row.jsx';

function MemberRow({ id, name, kind, subtitle, action }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const kindName = unusualKind(t, { kind });
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={subtitle}
      badge={kindName && <Pill label={kindName} />}
      action={action}
      onPress={() => navigation.navigate('MemberDetail', { id })}
    />
  );
}

// A search draws again only the rows that it changes.
export default memo(MemberRow);
