import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/words.js';
import { Button } from '../global/index.js';

function WriteToAttenders({ event }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Button
      look="outline"
      icon="megaphone-outline"
      label={t('notices.toAttenders')}
      onPress={() => navigation.navigate('NewNotice', { eventId: event.id })}
    />
  );
}

export default WriteToAttenders;
