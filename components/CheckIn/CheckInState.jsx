import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { Icon, OfficeContacts, Panel, Text } from '../global/index.js';

const IN = { icon: 'checkmark-circle', color: 'attend' };
const NOT_IN = { icon: 'alert-circle-outline', color: 'waitingDeep' };

/** Large enough to hold up at the door. */
function CheckInState({ state, arrivedAt }) {
  const { t, format } = useWords();
  const { icon, color } = ['done', 'arrived'].includes(state) ? IN : NOT_IN;
  const time = arrivedAt && format.time(arrivedAt);

  return (
    <Panel padded>
      <View role="alert" className="items-center gap-2">
        <Icon name={icon} color={color} size={72} />
        <Text size="title" bold className="text-center">
          {t(`checkIn.state.${state}.title`)}
        </Text>
        <Text className="text-center">
          {t(`checkIn.state.${state}.hint`, { time })}
        </Text>
      </View>
      {state === 'held' && <OfficeContacts />}
    </Panel>
  );
}

export default CheckInState;
