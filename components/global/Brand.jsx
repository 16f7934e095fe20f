import { Image, View } from 'react-native';
import mark from '../../assets/mark-small.png';
import Text from './Text.jsx';

/** The app's mark over a title, for the screens before sign-in. */
function Brand({ title, subtitle }) {
  return (
    <View className="items-center gap-1 rounded-card bg-ink px-4 pb-8 pt-2">
      <Image source={mark} aria-hidden style={{ width: 160, height: 160 }} />
      <Text
        role="heading"
        size="figure"
        bold
        hasName
        color="white"
        className="text-center"
      >
        {title}
      </Text>
      <Text color="mist" className="text-center">
        {subtitle}
      </Text>
    </View>
  );
}

export default Brand;
