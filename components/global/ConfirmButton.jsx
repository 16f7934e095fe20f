import { useConfirm } from '../../hooks/dialog.js';
import Button from './Button.jsx';

/** A button that asks first. `action` and `actionLook` are for the one that agrees. */
function ConfirmButton({
  label,
  question,
  message,
  action = label,
  actionLook,
  onConfirm,
  ...props
}) {
  const confirm = useConfirm();
  const press = async () => {
    const asked = { title: question, message, action, look: actionLook };
    if (await confirm(asked)) onConfirm();
  };
  return <Button look="warning" label={label} onPress={press} {...props} />;
}

export default ConfirmButton;
