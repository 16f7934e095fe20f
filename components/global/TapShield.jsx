import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { shieldedSpot, TAP_DRIFT, watchShield } from '../../services/taps.js';

/**
 * An unseen patch over the last tap, which takes the second of a double tap.
 * A dialog is a layer above the app, and so needs one of its own.
 */
function TapShield() {
  const spot = useSyncExternalStore(watchShield, shieldedSpot);
  if (!spot) return null;
  return (
    // Clipped, or a tap at the window's edge would bring up a scroll bar.
    <View
      testID="tap-shield"
      pointerEvents="box-none"
      className="absolute inset-0 overflow-hidden"
    >
      <View
        collapsable={false}
        className="absolute select-none"
        style={{
          left: spot.x - TAP_DRIFT,
          top: spot.y - TAP_DRIFT,
          width: 2 * TAP_DRIFT,
          height: 2 * TAP_DRIFT,
        }}
      />
    </View>
  );
}

export default TapShield;
