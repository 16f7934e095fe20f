import { useNavigation } from '@react-navigation/native';
import { useCan } from '../../hooks/account.js';
import { useWords } from '../../hooks/words.js';
import { Panel, Row, Stamp } from '../global/index.js';

function HistoryLink({ screen, params }) {
  const { t } = useWords();
  const navigation = useNavigation();
  if (!useCan('history.read')) return null;

  return (
    <Panel>
      <Row
        leading={<Stamp icon="time-outline" />}
        title={t('history.title')}
        subtitle={t('history.hint')}
        onPress={() => navigation.navigate(screen, params)}
      />
    </Panel>
  );
}

export default HistoryLink;
