import { useNavigation } from '@react-navigation/native';
import { attends, everAttended, isSecretary } from '../../common/membership.js';
import { useWords } from '../../hooks/words.js';
import { Button, Panel, Row, Stamp } from '../global/index.js';
import Leaves from './Leaves.jsx';
import Periods from './Periods.jsx';
import Records from './Records.jsx';

/** What the secretariat knows of a member, and can change. */
function ManageMember({ member }) {
  const { id } = member;
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <>
      <Records member={member} />
      {everAttended(member) && (
        <Panel>
          <Row
            leading={<Stamp icon="bar-chart-outline" />}
            title={t('attendance.report.memberTitle')}
            onPress={() => navigation.navigate('MemberAttendance', { id })}
          />
        </Panel>
      )}
      <Periods member={member} />
      {attends(member) && <Leaves memberId={id} />}
      <Button
        look="outline"
        label={t('members.edit')}
        onPress={() => navigation.navigate('EditMember', { id })}
      />
      {isSecretary(member) && (
        <Button
          look="outline"
          label={t('handover.title')}
          onPress={() => navigation.navigate('Handover', { id })}
        />
      )}
    </>
  );
}

export default ManageMember;
