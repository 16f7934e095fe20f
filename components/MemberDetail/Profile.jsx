import { useWords } from '../../hooks/words.js';
import { Hero, HeroLine, Pill } from '../global/index.js';

function Profile({ member }) {
  const { t, format } = useWords();
  return (
    <Hero
      eyebrow={t(`members.role.${member.role}`)}
      badge={
        !member.active && <Pill icon="ban" label={t('members.deactivated')} />
      }
      title={member.name}
    >
      {member.kana && <HeroLine>{member.kana}</HeroLine>}
      {member.position && (
        <HeroLine icon="ribbon-outline">{member.position}</HeroLine>
      )}
      <HeroLine icon="calendar-outline">
        {t('members.joined', { date: format.date(member.joinedOn) })}
      </HeroLine>
    </Hero>
  );
}

export default Profile;
