import { View } from 'react-native';
import { useWide } from '../../hooks/layout.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

/** The small square that starts a row: a caption over a figure or an icon. */
function Stamp({ caption, figure, icon }) {
  const size = useWide()
    ? 'min-h-[44px] min-w-12 px-1'
    : 'min-h-14 min-w-14 p-1';
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-control bg-page ${size}`}
    >
      {caption && (
        <Text size="tab" color="muted">
          {caption}
        </Text>
      )}
      {icon ? (
        <Icon name={icon} />
      ) : (
        <Text size="lead" bold>
          {figure}
        </Text>
      )}
    </View>
  );
}

export default Stamp;
