import { useWords } from '../../hooks/words.js';
import { verdictOf } from '../../utils/bookPreview.js';
import { HeroLine } from '../global/index.js';
import { VerdictHero } from '../Import/index.js';

function Verdict({ file, preview, busy, onChoose }) {
  const { t } = useWords();
  const { problems, totals, unreadSheets } = preview;
  const count = problems.length;
  return (
    <VerdictHero
      file={file}
      busy={busy}
      onChoose={onChoose}
      title={t(`book.verdict.${verdictOf(preview)}`, { count })}
    >
      {count === 0 && (
        <HeroLine icon="checkbox-outline">{t('book.totals', totals)}</HeroLine>
      )}
      {unreadSheets.length > 0 && (
        <HeroLine icon="remove-circle-outline">
          {t('book.unreadSheets', {
            names: unreadSheets.join(t('members.nameSeparator')),
          })}
        </HeroLine>
      )}
    </VerdictHero>
  );
}

export default Verdict;
