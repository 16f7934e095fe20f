import { describeAudience } from '../../common/audienceWords.js';
import { useDocumentFile } from '../../hooks/documents.js';
import { useWords } from '../../hooks/words.js';
import { formatSize } from '../../utils/files.js';
import { Button, Hero, HeroLine } from '../global/index.js';
import KeptPill from './KeptPill.jsx';

function DocumentHero({ document }) {
  const words = useWords();
  const { t, format } = words;
  const { kept, opening, open } = useDocumentFile(document);
  return (
    <Hero
      eyebrow={t(`documents.categories.${document.category}`)}
      badge={kept && <KeptPill />}
      title={document.title}
    >
      <HeroLine icon="document-text-outline">
        {`${document.fileName} · ${formatSize(document.sizeBytes)}`}
      </HeroLine>
      <HeroLine icon="calendar-outline">
        {format.fullDay(document.uploadedAt)}
      </HeroLine>
      <HeroLine icon="people-outline">
        {describeAudience(words, 'documents', document)}
      </HeroLine>
      <Button
        look="amber"
        icon="open-outline"
        label={t('documents.open')}
        busy={opening}
        onPress={open}
        className="mt-1"
      />
    </Hero>
  );
}

export default DocumentHero;
