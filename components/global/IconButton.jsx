import { ActivityIndicator } from 'react-native';
import { palette } from '../../common/palette.js';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';

function IconButton({ icon, label, color, busy = false, ...props }) {
  return (
    <Tappable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      className="h-12 w-12 items-center justify-center rounded-full active:opacity-60"
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={palette.ink} aria-hidden />
      ) : (
        <Icon name={icon} color={color} size={26} />
      )}
    </Tappable>
  );
}

export default IconButton;
