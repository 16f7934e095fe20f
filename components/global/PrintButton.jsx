import { usePrint } from '../../hooks/prints.js';
import { useWords } from '../../hooks/words.js';
import Button from './Button.jsx';
import IconButton from './IconButton.jsx';

/** Opens the print dialog on the page at `path`, one of `printPaths`. */
function PrintButton({
  path,
  label,
  look = 'outline',
  iconOnly = false,
  ...props
}) {
  const { t } = useWords();
  const { mutate, isPending } = usePrint(path);
  const control = {
    icon: 'print-outline',
    label: label ?? t('paper.print'),
    busy: isPending,
    onPress: () => mutate(),
    ...props,
  };
  return iconOnly ? (
    <IconButton {...control} />
  ) : (
    <Button look={look} {...control} />
  );
}

export default PrintButton;
