import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/words.js';
import { Button } from '../global/index.js';

function DoorButton({ eventId, look, className }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Button
      icon="enter-outline"
      label={t('attendance.door.open')}
      onPress={() => navigation.navigate('Door', { id: eventId })}
      look={look}
      className={className}
    />
  );
}

export default DoorButton;
