import { useNavigation } from '@react-navigation/native';
import { useIsSecretariat } from '../../hooks/account.js';
import { useWords } from '../../hooks/words.js';
import { Button, Hero, HeroLine } from '../global/index.js';

function NoMeeting() {
  const { t } = useWords();
  const navigation = useNavigation();
  const isSecretariat = useIsSecretariat();
  return (
    <Hero eyebrow={t('home.nextMeeting')} title={t('home.noMeeting')}>
      {isSecretariat ? (
        <Button
          look="amber"
          icon="footsteps-outline"
          label={t('home.getStarted')}
          onPress={() => navigation.navigate('Admin')}
          className="mt-1"
        />
      ) : (
        <HeroLine>{t('home.noMeetingHint')}</HeroLine>
      )}
    </Hero>
  );
}

export default NoMeeting;
