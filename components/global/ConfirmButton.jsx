import { useConfirm } from '../../hooks/dialog.js';
import Button from './Button.jsx';

/** A button for what cannot be undone: it asks first. */
function ConfirmButton({ label, question, message, onConfirm, ...props }) {
  const confirm = useConfirm();
  const press = async () => {
    if (await confirm({ title: question, message, action: label })) onConfirm();
  };
  return <Button look="warning" label={label} onPress={press} {...props} />;
}

export default ConfirmButton;
