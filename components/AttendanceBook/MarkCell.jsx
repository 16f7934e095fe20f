import { memo } from 'react';
import { View } from 'react-native';
import { Tappable, Text } from '../global/index.js';
import { looks } from './looks.js';

// Made once, so that a row that is used again draws only the signs that differ.
const signs = Object.fromEntries(
  Object.entries(looks).map(([mark, { sign, color }]) => [
    mark,
    <Text size={mark === 'absent' ? 'title' : 'lead'} bold color={color}>
      {sign}
    </Text>,
  ]),
);

function MarkCell({ memberId, column, mark, label, onOpen }) {
  const { meeting, index, opensMonth } = column;
  return (
    <View
      role="cell"
      aria-colindex={index + 2}
      className={`flex-1 border-l ${opensMonth && index > 0 ? 'border-line' : 'border-white'} ${looks[mark].ground}`}
    >
      <Tappable
        role="button"
        aria-label={label}
        onPress={() => onOpen({ memberId, eventId: meeting.id })}
        className="min-h-12 grow items-center justify-center active:opacity-50 web:hover:bg-ink/10"
      >
        {signs[mark]}
      </Tappable>
    </View>
  );
}

export default memo(MarkCell);
