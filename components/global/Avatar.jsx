import { View } from 'react-native';
import { initialsOf } from '../../utils/initials.js';
import Text from './Text.jsx';

function Avatar({ name }) {
  return (
    <View
      aria-hidden
      className="min-h-12 min-w-12 items-center justify-center rounded-full bg-line px-1"
    >
      <Text bold>{initialsOf(name)}</Text>
    </View>
  );
}

export default Avatar;
