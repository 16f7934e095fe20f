import { useNavigation } from '@react-navigation/native';
import { useCan } from '../../hooks/account.js';
import { useWords } from '../../hooks/words.js';
import { Button, Hero, HeroLine } from '../global/index.js';

const firstStep = {
  icon: 'footsteps-outline',
  label: 'home.getStarted',
  screen: 'Admin',
};
const planAnother = { icon: 'add', label: 'events.new', screen: 'NewEvent' };

function NoMeeting({ afterCancelling }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const canManage = useCan('club.manage');
  const step = afterCancelling ? planAnother : firstStep;
  return (
    <Hero
      eyebrow={t('home.nextMeeting')}
      title={t(afterCancelling ? 'home.noOtherMeeting' : 'home.noMeeting')}
      aside={
        canManage && (
          <Button
            look="amber"
            icon={step.icon}
            label={t(step.label)}
            onPress={() => navigation.navigate(step.screen)}
            className="mt-1"
          />
        )
      }
    >
      {!canManage && <HeroLine>{t('home.noMeetingHint')}</HeroLine>}
    </Hero>
  );
}

export default NoMeeting;
