import { useNavigation } from '@react-navigation/native';
import { useRetiredCommittees } from '../../hooks/committees.js';
import { useWords } from '../../hooks/words.js';
import { FirstFew, Panel, Row } from '../global/index.js';

function RetiredCommittees() {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { data: retired = [] } = useRetiredCommittees();
  if (retired.length === 0) return null;

  return (
    <Panel icon="archive-outline" title={t('committees.retired')}>
      <FirstFew items={retired}>
        {({ id, name, retiredOn }) => (
          <Row
            key={id}
            title={name}
            subtitle={t('committees.retiredOn', {
              date: format.date(retiredOn),
            })}
            onPress={() => navigation.navigate('CommitteeDetail', { id })}
          />
        )}
      </FirstFew>
    </Panel>
  );
}

export default RetiredCommittees;
