import { View } from 'react-native';
import { useWords } from '../../hooks/words.js';
import { verdictOf } from '../../utils/rosterPreview.js';
import { Button, Hero, HeroLine } from '../global/index.js';

const ADDITIONS = {
  newCommittees: 'git-network-outline',
  newFields: 'lock-closed-outline',
};

function Verdict({ file, preview, busy, onChoose }) {
  const { t } = useWords();
  const verdict = verdictOf(preview);
  const toFix = preview.problems.filter(({ choices }) => !choices);
  return (
    <View aria-live="polite">
      <Hero
        eyebrow={t('roster.preview')}
        title={t(`roster.verdict.${verdict}`, {
          count: toFix.length || preview.problems.length,
        })}
      >
        <HeroLine icon="document-outline">{file.name}</HeroLine>
        {Object.entries(ADDITIONS)
          .filter(([list]) => preview[list].length > 0)
          .map(([list, icon]) => (
            <HeroLine key={list} icon={icon}>
              {t(`roster.${list}`, {
                names: preview[list].join(t('members.nameSeparator')),
              })}
            </HeroLine>
          ))}
        {verdict === 'problems' && (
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
