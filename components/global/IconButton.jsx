import { Pressable } from 'react-native';
import Icon from './Icon.jsx';

function IconButton({ icon, label, color, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="h-12 w-12 items-center justify-center rounded-full active:opacity-60"
      {...props}
    >
      <Icon name={icon} color={color} size={26} />
    </Pressable>
  );
}

export default IconButton;
