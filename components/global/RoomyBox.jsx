import { View } from 'react-native';
import { useRoomy } from '../../hooks/layout.js';

// The boxes stay in the tree, so that nothing typed in them is lost to a resize.
const UNBOXED = { display: 'contents' };

function RoomyBox({ className, children }) {
  const roomy = useRoomy();
  return (
    <View
      className={roomy ? className : ''}
      style={roomy ? undefined : UNBOXED}
    >
      {children}
    </View>
  );
}

export default RoomyBox;
