import { asText } from '../../common/reports/description.js';
import { useCopy } from '../../hooks/links.js';
import { useWords } from '../../hooks/words.js';
import Button from './Button.jsx';

/** Puts what a report says on the clipboard. */
function CopyButton({ description, ...props }) {
  const words = useWords();
  const copy = useCopy('attendance.report.copied');
  return (
    <Button
      icon="copy-outline"
      label={words.t('attendance.report.copy')}
      onPress={() => copy(asText(words, description))}
      {...props}
    />
  );
}

export default CopyButton;
