import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

function Problem({ text, ...props }) {
  // A browser reads out an alert by itself; a phone has to be asked.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <View
      accessible
      role="alert"
      className="flex-row items-center gap-1.5"
      {...props}
    >
      <Icon name="alert-circle" color="absent" size={20} />
      <Text bold color="absent" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export default Problem;
