import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { verdictOf } from '../../utils/rosterPreview.js';
import { Button, Hero, HeroLine } from '../global/index.js';

function Verdict({ file, preview, busy, onChoose }) {
  const { t } = useWords();
  const { problems, newCommittees } = preview;
  return (
    <View aria-live="polite">
      <Hero
        eyebrow={t('roster.preview')}
        title={t(`roster.verdict.${verdictOf(preview)}`, {
          count: problems.length,
        })}
      >
        <HeroLine icon="document-outline">{file.name}</HeroLine>
        {newCommittees.length > 0 && (
          <HeroLine icon="git-network-outline">
            {t('roster.newCommittees', {
              names: newCommittees.join(t('members.nameSeparator')),
            })}
          </HeroLine>
        )}
        {problems.length > 0 && (
          <HeroLine icon="build-outline">{t('roster.fixHint')}</HeroLine>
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
