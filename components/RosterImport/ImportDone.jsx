import { useNavigation } from '@react-navigation/native';
import { useTodo } from '../../hooks/attendance.js';
import { useWords } from '../../hooks/words.js';
import { describeCounts } from '../../utils/rosterPreview.js';
import { NextStep } from '../Admin/index.js';
import { Button, Empty, Panel } from '../global/index.js';
import { WithheldRow } from '../Invitations/index.js';

function ImportDone({ preview }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const withheld = useTodo().data?.withheldInvitations ?? [];
  return (
    <>
      <Empty
        icon="checkmark-circle-outline"
        title={t('roster.done')}
        hint={describeCounts(t, preview)}
      />
      {withheld.length > 0 && (
        <Panel icon="mail-outline" title={t('tally.withheld.waiting')}>
          {withheld.map(invitation => (
            <WithheldRow
              key={invitation.eventId ?? invitation.pollId}
              invitation={invitation}
            />
          ))}
        </Panel>
      )}
      <Button
        icon="people-outline"
        label={t('roster.seeMembers')}
        onPress={() => navigation.popTo('ManageMembers')}
      />
      <NextStep after="members" />
    </>
  );
}

export default ImportDone;
