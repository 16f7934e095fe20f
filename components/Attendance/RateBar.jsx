import { View } from 'react-native';

/** A rate as a bar that fills its track: to the right, or `upright`. */
function RateBar({ rate, upright }) {
  const filled = `${rate ?? 0}%`;
  return (
    <View
      aria-hidden
      className={`justify-end overflow-hidden rounded bg-page ${upright ? 'h-12 w-3' : 'h-4 shrink grow basis-tile'}`}
    >
      <View
        className="h-full w-full rounded bg-amber"
        style={upright ? { height: filled } : { width: filled }}
      />
    </View>
  );
}

export default RateBar;
