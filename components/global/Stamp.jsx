import { View } from 'react-native';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

/** The small square that starts a row: a caption over a figure or an icon. */
function Stamp({ caption, figure, icon }) {
  return (
    <View
      aria-hidden
      className="min-h-14 min-w-14 items-center justify-center rounded-control bg-page p-1"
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
