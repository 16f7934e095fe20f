import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Icon, Tappable, Text } from '../global/index.js';
import RateBar from './RateBar.jsx';

const MONTHS_SHOWN = 6;

/** This fiscal year's rate with its latest months. It opens My page. */
function RateCard({ rate, months }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  return (
    <Tappable
      role="button"
      onPress={() => navigation.navigate('MyPage')}
      className="flex-row items-center gap-2 rounded-card bg-white p-4 active:opacity-70"
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-2">
        <View className="shrink grow basis-label">
          <Text color="muted">{t('attendance.yoursThisYear')}</Text>
          <Text size="figure" bold>
            {format.rate(rate)}
          </Text>
        </View>
        <View className="flex-row gap-1">
          {months.slice(-MONTHS_SHOWN).map(month => (
            <RateBar key={month.month} rate={month.rate} shape="tick" />
          ))}
        </View>
      </View>
      <Icon name="chevron-forward" color="muted" size={20} />
    </Tappable>
  );
}

export default RateCard;
