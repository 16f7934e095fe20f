import { useNavigation } from '@react-navigation/native';
import { useDistinctName } from '../../hooks/namesakes.js';
import { useWords } from '../../hooks/words.js';
import { Panel, Row } from '../global/index.js';
import Outcome from './Outcome.jsx';

/** The card that was just saved. It leads to the list, where it can be reopened. */
function LastEntered({ makeup }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { memberId, memberName, visitedClub, date, status } = makeup;
  const name = useDistinctName({ id: memberId, name: memberName });
  return (
    <Panel icon="checkmark" title={t('attendance.card.entered')}>
      <Row
        title={[name, visitedClub, format.day(date)].join(' · ')}
        subtitle={status === 'pending' && t('makeups.status.pending')}
        onPress={() => navigation.popTo('MakeupApprovals', { status })}
      >
        <Outcome makeup={makeup} />
      </Row>
    </Panel>
  );
}

export default LastEntered;
