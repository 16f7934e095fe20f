import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { statedPeriods } from '../../common/membership.js';
import { useWords } from '../../hooks/words.js';
import { describeDays } from '../../utils/membership.js';
import { Button, Panel, Row } from '../global/index.js';

function Periods({ member: { id, periods = [] } }) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();

  return (
    <Panel icon="calendar-outline" title={t('membership.title')}>
      {statedPeriods(periods).map(period => (
        <Row
          key={period.from}
          title={t(`members.kind.${period.kind}`)}
          subtitle={describeDays(words, period)}
        />
      ))}
      <View className="p-4">
        <Button
          look="outline"
          label={t('membership.correct')}
          onPress={() => navigation.navigate('EditPeriods', { id })}
        />
      </View>
    </Panel>
  );
}

export default Periods;
