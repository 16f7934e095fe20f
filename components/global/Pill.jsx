import { View } from 'react-native';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

const tones = {
  good: { box: 'bg-attendSoft', color: 'attendDeep' },
  bad: { box: 'bg-absentSoft', color: 'absentDeep' },
  waiting: { box: 'bg-waitingSoft', color: 'waitingDeep' },
  neutral: { box: 'bg-line', color: 'ink' },
};

function Pill({ label, icon, tone = 'neutral' }) {
  const { box, color } = tones[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-card px-3 py-1 ${box}`}
    >
      {icon && <Icon name={icon} color={color} size={16} />}
      <Text size="caption" bold color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

export default Pill;
