import { useClub, useMemberships } from '../../hooks/account.js';
import { useWords } from '../../hooks/words.js';
import { switchClub } from '../../services/clubSwitch.js';
import { Panel, Pill, Row } from '../global/index.js';

/** The clubs signed in to, each a tap away. Children are further rows. */
function YourClubs({ children }) {
  const { t } = useWords();
  const current = useClub();
  const memberships = useMemberships();
  if (memberships.length === 0) return null;

  return (
    <Panel icon="swap-horizontal-outline" title={t('myPage.clubs')}>
      {memberships.map(({ club, member }) => {
        const isOpen = club.code === current?.code;
        return (
          <Row
            key={club.code}
            title={club.name}
            subtitle={member.name}
            badge={
              isOpen && (
                <Pill tone="good" icon="checkmark" label={t('myPage.open')} />
              )
            }
            onPress={isOpen ? undefined : () => switchClub(club)}
          />
        );
      })}
      {children}
    </Panel>
  );
}

export default YourClubs;
