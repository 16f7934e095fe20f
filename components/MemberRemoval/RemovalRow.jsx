import { useNavigation } from '@react-navigation/native';
import { useDistinctName } from '../../hooks/namesakes.js';
import { useRemoval } from '../../hooks/removal.js';
import { useWords } from '../../hooks/words.js';
import { Dialog, Row, Stamp } from '../global/index.js';
import Consequences from './Consequences.jsx';

/** Deletes or erases a member, once it has said what that comes to. */
function RemovalRow({ member, way, icon, describe }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const name = useDistinctName(member);
  const removal = useRemoval(way, () => navigation.goBack());
  const say = key => t(`removal.${way}.${key}`, { name });

  return (
    <>
      <Row
        leading={<Stamp icon={icon} />}
        title={say('label')}
        subtitle={say('hint')}
        onPress={() => removal.consider(member.id)}
      />
      {removal.whom && (
        <Dialog
          title={say(removal.isRefused ? 'refused' : 'question')}
          onClose={removal.back}
        >
          <Consequences
            removal={removal}
            describe={describe}
            action={say('action')}
          />
        </Dialog>
      )}
    </>
  );
}

export default RemovalRow;
