import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { useRoom, useTextScale } from '../../hooks/layout.js';
import CountBadge from './CountBadge.jsx';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';
import Text from './Text.jsx';

const WIDTH_FOR_FOUR = 350;
// A long menu has longer labels, and shares a desk with another column.
const ROOM_FOR_FOUR = 900;

/** As many to a line as leave their labels whole. */
function shareOfLine(count, width, textScale, wide) {
  if (textScale > 1.15) return 'min-w-[50%]';
  if (wide && count > 4) return 'min-w-[25%]';
  if (count === 3 || count > 4) return 'min-w-[33.3%]';
  return width < WIDTH_FOR_FOUR ? 'min-w-[50%]' : 'min-w-[25%]';
}

/** Icon tiles, each `{icon, label, screen, params?, count?}`. */
function Tiles({ tiles }) {
  const navigation = useNavigation();
  const share = shareOfLine(
    tiles.length,
    useWindowDimensions().width,
    useTextScale(),
    useRoom(room => room >= ROOM_FOR_FOUR),
  );
  return (
    <View className="flex-row flex-wrap p-1.5">
      {tiles.map(({ icon, label, screen, params, count }) => (
        <Tappable
          key={label}
          role="button"
          onPress={() => navigation.navigate(screen, params)}
          className={`basis-tile items-center gap-1.5 rounded-control px-0.5 py-2.5 active:opacity-60 web:hover:bg-page/50 ${share}`}
        >
          <View className="h-14 w-14 items-center justify-center rounded-control bg-page">
            <Icon name={icon} size={26} />
            <CountBadge count={count} />
          </View>
          <Text size="caption" className="text-center">
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

export default Tiles;
