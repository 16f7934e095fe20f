import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { describeKinds } from '../../common/kindWords.js';
import { useWords } from '../../hooks/words.js';
import { Icon, Tappable, Text } from '../global/index.js';

/** How many of each kind are listed, and the way to the committees. */
function RosterSummary({ people }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3 px-1">
      <Text aria-live="polite" color="muted" className="shrink">
        {describeKinds(t, people)}
      </Text>
      <Tappable
        role="button"
        onPress={() => navigation.navigate('Committees')}
        className="min-h-12 max-w-full flex-row items-center gap-1 active:opacity-60"
      >
        <Text bold className="shrink">
          {t('committees.title')}
        </Text>
        <Icon name="chevron-forward" size={20} />
      </Tappable>
    </View>
  );
}

export default RosterSummary;
