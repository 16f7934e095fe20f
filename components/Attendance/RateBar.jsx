import { View } from 'react-native';

const shapes = {
  row: { track: 'h-4 shrink grow basis-tile', fills: 'width' },
  tick: { track: 'h-12 w-3', fills: 'height' },
  column: { track: 'h-20 w-8', fills: 'height' },
};

/** A rate as a bar that fills its track. */
function RateBar({ rate, shape = 'row' }) {
  const { track, fills } = shapes[shape];
  return (
    <View
      aria-hidden
      className={`justify-end overflow-hidden rounded bg-page ${track}`}
    >
      <View
        className="h-full w-full rounded bg-amber"
        style={{ [fills]: `${rate ?? 0}%` }}
      />
    </View>
  );
}

export default RateBar;
