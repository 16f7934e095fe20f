import { memo } from 'react';
import { Text, View } from 'react-native';
import { Icon, Tappable } from '../components/global/index.js';
import UnreadBadge from './UnreadBadge.jsx';

function TabButton({
  name,
  title,
  icon,
  selected,
  share,
  fontSize,
  navigation,
}) {
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      onPress={() => navigation.navigate(name)}
      style={{ flex: share }}
      className="min-h-16 items-center justify-center gap-0.5 pt-1 active:opacity-60"
    >
      <View>
        <Icon
          name={selected ? icon : `${icon}-outline`}
          color={selected ? 'ink' : 'muted'}
          size={26}
        />
        {name === 'Notices' && <UnreadBadge />}
      </View>
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
        style={{ fontSize }}
        className={`font-sans tracking-tight ${selected ? 'font-bold text-ink' : 'text-muted'}`}
      >
        {title}
      </Text>
    </Tappable>
  );
}

// A switch draws only the two that change.
export default memo(TabButton);
