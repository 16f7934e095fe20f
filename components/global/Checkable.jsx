import Tappable from './Tappable.jsx';

/** Something to tick: a `radio`, `checkbox` or `switch`. */
function Checkable({
  role = 'checkbox',
  checked,
  disabled,
  onPress,
  ...props
}) {
  // In a browser, Pressable takes Space only on buttons.
  const pressOnSpace = event => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!disabled) onPress();
  };
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={pressOnSpace}
      {...props}
    />
  );
}

export default Checkable;
