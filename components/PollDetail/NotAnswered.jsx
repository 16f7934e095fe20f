import { usePollStatus } from '../../hooks/polls.js';
import { useWords } from '../../hooks/words.js';
import { allows } from '../../utils/rights.js';
import { NameList, Panel } from '../global/index.js';
import { WithheldOffer } from '../Invitations/index.js';

function NotAnswered({ poll }) {
  const { t } = useWords();
  const open = usePollStatus(poll) === 'open';
  const { notAnswered: members = [] } = poll;
  if (members.length === 0) return null;
  return (
    <Panel
      padded
      icon="hourglass-outline"
      title={t('polls.notAnswered', { count: members.length })}
    >
      <NameList members={members.filter(({ spared }) => !spared)} />
      <NameList
        label={t('tally.withheld.notInvited')}
        members={members.filter(({ spared }) => spared)}
      />
      {open && allows(poll, 'members.manage') && <WithheldOffer poll={poll} />}
    </Panel>
  );
}

export default NotAnswered;
