import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';

function IconButton({ icon, label, color, ...props }) {
  return (
    <Tappable
      role="button"
      aria-label={label}
      className="h-12 w-12 items-center justify-center rounded-full active:opacity-60"
      {...props}
    >
      <Icon name={icon} color={color} size={26} />
    </Tappable>
  );
}

export default IconButton;
