import { ActivityIndicator } from 'react-native';
import { palette } from '../../common/palette.js';
import { useWide } from '../../hooks/layout.js';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';
import Text from './Text.jsx';

const looks = {
  solid: { box: 'border-ink bg-ink', color: 'white' },
  outline: { box: 'border-ink bg-white', color: 'ink' },
  attend: { box: 'border-attend bg-attend', color: 'white' },
  absent: { box: 'border-absent bg-absent', color: 'white' },
  warning: { box: 'border-absent bg-white', color: 'absent' },
  amber: { box: 'border-amber bg-amber', color: 'ink' },
  onDark: { box: 'border-edge bg-slate', color: 'white' },
  plain: { box: 'border-transparent', color: 'ink' },
};

function Button({
  label,
  icon,
  look = 'solid',
  small = false,
  busy = false,
  disabled = false,
  className = '',
  ...props
}) {
  const { box, color } = looks[look];
  const compact = useWide() || small;
  return (
    <Tappable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      className={`${compact ? 'min-h-12' : 'min-h-14'} flex-row items-center justify-center gap-2 rounded-control border-2 px-3 py-2 active:opacity-70 ${box} ${disabled ? 'opacity-50' : 'web:hover:[filter:brightness(.95)]'} ${className}`}
      {...props}
    >
      {busy && <ActivityIndicator color={palette[color]} aria-hidden />}
      {icon && !busy && <Icon name={icon} color={color} />}
      <Text
        size={compact ? 'body' : 'lead'}
        bold
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Tappable>
  );
}

export default Button;
