import { View } from 'react-native';
import { usePageStyle } from '../../hooks/layout.js';

/** Keeps a part of a screen within the screen's margins. */
function Page({ wide, ...props }) {
  return <View style={usePageStyle(wide)} {...props} />;
}

export default Page;
