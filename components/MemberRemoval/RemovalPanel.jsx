import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/words.js';
import { describeDeletion, describeErasure } from '../../utils/removal.js';
import { Panel, Row, Stamp } from '../global/index.js';
import RemovalRow from './RemovalRow.jsx';

function RemovalPanel({ member }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Panel icon="construct-outline" title={t('removal.title')}>
      <Row
        leading={<Stamp icon="git-merge-outline" />}
        title={t('merging.label')}
        subtitle={t('merging.hint')}
        onPress={() => navigation.navigate('MergeMember', { id: member.id })}
      />
      <RemovalRow
        member={member}
        way="delete"
        icon="trash-outline"
        describe={describeDeletion}
      />
      <RemovalRow
        member={member}
        way="erase"
        icon="eye-off-outline"
        describe={describeErasure}
      />
    </Panel>
  );
}

export default RemovalPanel;
