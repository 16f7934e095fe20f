import { printPaths } from '../../api/prints.js';
import { useWords } from '../../hooks/words.js';
import { PrintButton } from '../global/index.js';

function CertificateButton({ eventId, visitor }) {
  const { t } = useWords();
  return (
    <PrintButton
      iconOnly
      path={printPaths.certificate(eventId, visitor.id)}
      label={t('paper.certificate.print', visitor)}
    />
  );
}

export default CertificateButton;
