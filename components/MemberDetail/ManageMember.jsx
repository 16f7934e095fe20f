import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/words.js';
import { Button, Panel, Row, Stamp } from '../global/index.js';
import Leaves from './Leaves.jsx';

/** What the secretariat knows of a member, and can change. */
function ManageMember({ id }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <>
      <Panel>
        <Row
          leading={<Stamp icon="bar-chart-outline" />}
          title={t('attendance.report.memberTitle')}
          onPress={() => navigation.navigate('MemberAttendance', { id })}
        />
      </Panel>
      <Leaves memberId={id} />
      <Button
        look="outline"
        label={t('members.edit')}
        onPress={() => navigation.navigate('EditMember', { id })}
      />
    </>
  );
}

export default ManageMember;
