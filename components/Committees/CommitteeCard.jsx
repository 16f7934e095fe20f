import { useCan } from '../../hooks/account.js';
import { useWords } from '../../hooks/words.js';
import { useYear } from '../../hooks/years.js';
import { Hero, HeroLine } from '../global/index.js';
import ManageCommittee from './ManageCommittee.jsx';

function CommitteeCard({ committee, year }) {
  const { name, members, retiredOn } = committee;
  const { t, format } = useWords();
  const { label, ahead } = useYear(year);
  const canManage = useCan('committees.manage');

  return (
    <Hero eyebrow={t('members.count', { count: members.length })} title={name}>
      {ahead !== 0 && <HeroLine icon="calendar-outline">{label}</HeroLine>}
      {retiredOn && (
        <HeroLine icon="archive-outline">
          {t('committees.retiredOn', { date: format.date(retiredOn) })}
        </HeroLine>
      )}
      {canManage && ahead >= 0 && (
        <ManageCommittee committee={committee} year={year} />
      )}
    </Hero>
  );
}

export default CommitteeCard;
