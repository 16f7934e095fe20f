import { View } from 'react-native';
import { useRoomy } from '../../hooks/layout.js';
import Text from './Text.jsx';

/** The dark card that opens a screen. Its `aside` follows, or stands beside if there is room. */
function Hero({ eyebrow, badge, title, aside, children }) {
  const across = useRoomy() && Boolean(aside);
  return (
    <View
      className={`rounded-card bg-ink py-4 ${across ? 'flex-row items-center gap-5 px-5' : 'gap-2 px-4'}`}
    >
      <View className={across ? 'flex-[1.7] gap-1' : 'gap-2'}>
        <View
          className={`flex-row flex-wrap items-center gap-2 ${across ? '' : 'justify-between'}`}
        >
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
      {aside}
    </View>
  );
}

export default Hero;
