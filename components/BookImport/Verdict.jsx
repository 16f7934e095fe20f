import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { verdictOf } from '../../utils/bookPreview.js';
import { Button, Hero, HeroLine } from '../global/index.js';

function Verdict({ file, preview, busy, onChoose }) {
  const { t } = useWords();
  const { problems, totals, unreadSheets } = preview;
  const count = problems.length;
  return (
    <View aria-live="polite">
      <Hero
        eyebrow={t('roster.preview')}
        title={t(`book.verdict.${verdictOf(preview)}`, { count })}
      >
        <HeroLine icon="document-outline">{file.name}</HeroLine>
        {count === 0 && (
          <HeroLine icon="checkbox-outline">
            {t('book.totals', totals)}
          </HeroLine>
        )}
        {unreadSheets.length > 0 && (
          <HeroLine icon="remove-circle-outline">
            {t('book.unreadSheets', {
              names: unreadSheets.join(t('members.nameSeparator')),
            })}
          </HeroLine>
        )}
        <Button
          look="onDark"
          label={t('roster.chooseAgain')}
          disabled={busy}
          onPress={onChoose}
          className="mt-2"
        />
      </Hero>
    </View>
  );
}

export default Verdict;
