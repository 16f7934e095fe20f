import { useNavigation } from '@react-navigation/native';
import { useToldApart } from '../../hooks/namesakes.js';
import { useWords } from '../../hooks/words.js';
import { FirstFew, Row, Stamp } from '../global/index.js';

function UndatedLeavers({ people }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <FirstFew items={useToldApart(people)} few={3}>
      {({ memberId: id, name }) => (
        <Row
          key={id}
          leading={<Stamp icon="exit-outline" />}
          title={t('membership.askLeftOn', { name })}
          subtitle={t('membership.askLeftOnHint')}
          onPress={() => navigation.navigate('EditPeriods', { id })}
        />
      )}
    </FirstFew>
  );
}

export default UndatedLeavers;
