import { View } from 'react-native';
import { initialsOf } from '../../utils/initials.js';
import Text from './Text.jsx';

function Avatar({ name }) {
  return (
    <View
      aria-hidden
      className="h-12 w-12 items-center justify-center rounded-full bg-line"
    >
      {/* Only a picture: with large text, the name beside it needs the room. */}
      <Text bold allowFontScaling={false} className="web:text-[17px]">
        {initialsOf(name)}
      </Text>
    </View>
  );
}

export default Avatar;
