import { View } from 'react-native';
import {
  useRefusedTaps,
  useStalledTaps,
  useWaitingTaps,
} from '../../hooks/doorTaps.js';
import { useWords } from '../../hooks/words.js';
import { Icon, Text } from '../global/index.js';

const looks = {
  stalled: { icon: 'cloud-offline-outline', color: 'amber' },
  saving: { icon: 'cloud-upload-outline', color: 'mist' },
  refused: { icon: 'alert-circle-outline', color: 'amber' },
  cutOff: { icon: 'cloud-offline-outline', color: 'amber' },
  saved: { icon: 'cloud-done-outline', color: 'mist' },
};

/** One line that is always there, where a banner would push the names about. */
function TapStatus({ eventId, isCutOff }) {
  const { t } = useWords();
  const counts = {
    stalled: useStalledTaps(eventId).length,
    saving: useWaitingTaps(eventId).length,
    refused: useRefusedTaps(eventId).length,
  };
  const state =
    Object.keys(counts).find(name => counts[name] > 0) ??
    (isCutOff ? 'cutOff' : 'saved');
  const { icon, color } = looks[state];

  return (
    <View role="status" className="flex-row items-center gap-1.5">
      <Icon name={icon} color={color} size={20} />
      <Text color={color} className="flex-1">
        {t(`attendance.door.taps.${state}`, { count: counts[state] })}
      </Text>
    </View>
  );
}

export default TapStatus;
