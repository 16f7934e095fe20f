import { View } from 'react-native';
import { useWide } from '../../hooks/layout.js';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';
import Text from './Text.jsx';

/**
 * One line of a list. `badge` wraps under the text when room is short; `action`
 * is a control of its own beside the row.
 */
function Row({ leading, title, subtitle, badge, action, onPress, children }) {
  const wide = useWide();
  const Box = onPress ? Tappable : View;
  return (
    <View className="grow flex-row items-center border-b border-page bg-white">
      <Box
        role={onPress && 'button'}
        onPress={onPress}
        className={`flex-1 flex-row items-center gap-3 self-stretch px-4 ${wide ? 'min-h-14 py-1.5' : 'min-h-16 py-2.5'} ${onPress ? 'active:bg-page web:hover:bg-page/50' : ''}`}
      >
        {leading}
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="shrink grow basis-label">
            <Text bold>{title}</Text>
            {Boolean(subtitle) && <Text color="muted">{subtitle}</Text>}
            {children}
          </View>
          {badge}
        </View>
        {onPress && !action && (
          <Icon name="chevron-forward" color="muted" size={20} />
        )}
      </Box>
      {action && <View className="pr-2">{action}</View>}
    </View>
  );
}

export default Row;
