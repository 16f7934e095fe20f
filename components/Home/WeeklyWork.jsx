import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { usePickDocument } from '../../hooks/documents.js';
import { useWords } from '../../hooks/words.js';
import { Button } from '../global/index.js';

/** The two things that the secretariat starts every week. */
function WeeklyWork({ onBulletin }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const pick = usePickDocument(onBulletin);

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        small
        look="outline"
        icon="newspaper-outline"
        label={t('notices.bulletin.send')}
        onPress={() => pick.mutate()}
        className="grow"
      />
      <Button
        small
        look="outline"
        icon="swap-horizontal"
        label={t('attendance.card.enter')}
        onPress={() => navigation.navigate('MakeupEntry')}
        className="grow"
      />
    </View>
  );
}

export default WeeklyWork;
