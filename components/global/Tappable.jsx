import { useId, useLayoutEffect } from 'react';
// eslint-disable-next-line no-restricted-imports -- Everything else comes through here.
import { Pressable } from 'react-native';
import { isSecondTap, noteChange, noteTap } from '../../services/taps.js';

/**
 * A `Pressable` on which a double tap is one tap, whatever has come under the
 * finger since. With `repeats` every tap counts, as on a stepper. Within a
 * sentence it is drawn `as` a `Text`.
 */
function Tappable({
  as: Control = Pressable,
  onPress,
  disabled,
  repeats = false,
  ...props
}) {
  const control = useId();
  useLayoutEffect(() => () => noteChange(control), [control, disabled]);

  const press = event => {
    if (isSecondTap(event)) {
      // Or a browser would follow a link by itself.
      event.preventDefault?.();
      return;
    }
    noteTap(control, event, { repeats });
    onPress(event);
  };

  return <Control disabled={disabled} onPress={press} {...props} />;
}

export default Tappable;
