import { attends } from '../../common/membership.js';
import { useDistinctName } from '../../hooks/namesakes.js';
import { useWords } from '../../hooks/words.js';
import { unusualKind } from '../../utils/membership.js';
import { Hero, HeroLine, Pill } from '../global/index.js';

function Profile({ member }) {
  const { t, format } = useWords();
  const name = useDistinctName(member);
  const joined = attends(member) ? 'members.joined' : 'members.started';
  return (
    <Hero
      eyebrow={unusualKind(t, member) || t(`members.role.${member.role}`)}
      badge={
        !member.active && <Pill icon="ban" label={t('members.deactivated')} />
      }
      title={name}
    >
      {member.kana && <HeroLine>{member.kana}</HeroLine>}
      {member.position && (
        <HeroLine icon="ribbon-outline">{member.position}</HeroLine>
      )}
      <HeroLine icon="calendar-outline">
        {t(joined, { date: format.date(member.joinedOn) })}
      </HeroLine>
    </Hero>
  );
}

export default Profile;
