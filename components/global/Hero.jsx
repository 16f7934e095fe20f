import { View } from 'react-native';
import Text from './Text.jsx';

/** The dark card that opens a screen. */
function Hero({ eyebrow, badge, title, children }) {
  return (
    <View className="gap-2 rounded-card bg-ink p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text
          size="caption"
          bold
          color="amber"
          className="uppercase tracking-wider"
        >
          {eyebrow}
        </Text>
        {badge}
      </View>
      {title && (
        <Text role="heading" aria-level={2} size="title" bold color="white">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

export default Hero;
