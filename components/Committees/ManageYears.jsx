import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Button } from '../global/index.js';

function ManageYears() {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        look="outline"
        label={t('years.changeThis')}
        onPress={() => navigation.navigate('ThisYear')}
        className="shrink grow basis-half"
      />
      <Button
        look="outline"
        label={t('years.prepare')}
        onPress={() => navigation.navigate('NextYear')}
        className="shrink grow basis-half"
      />
    </View>
  );
}

export default ManageYears;
