import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { markerKinds } from '../../utils/calendar.js';
import { Text } from '../global/index.js';
import Marker from './Marker.jsx';

function Entry({ kind, hollow, label }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Marker kind={kind} hollow={hollow} />
      <Text size="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

function Legend() {
  const { t } = useWords();
  return (
    <View
      aria-hidden
      className="flex-row flex-wrap justify-center gap-x-3 px-2 pb-3 pt-1"
    >
      {markerKinds.map(kind => (
        <Entry key={kind} kind={kind} label={t(`calendar.marker.${kind}`)} />
      ))}
      <Entry kind="meeting" hollow label={t('events.state.cancelled')} />
    </View>
  );
}

export default Legend;
