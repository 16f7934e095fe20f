import { useWords } from '../../hooks/words.js';
import { verdictOf } from '../../utils/rosterPreview.js';
import { HeroLine } from '../global/index.js';
import { VerdictHero } from '../Import/index.js';

const ADDITIONS = {
  newCommittees: 'git-network-outline',
  newFields: 'lock-closed-outline',
};

function Verdict({ file, preview, busy, onChoose }) {
  const { t } = useWords();
  const verdict = verdictOf(preview);
  const toFix = preview.problems.filter(({ choices }) => !choices);
  return (
    <VerdictHero
      file={file}
      busy={busy}
      onChoose={onChoose}
      title={t(`roster.verdict.${verdict}`, {
        count: toFix.length || preview.problems.length,
      })}
    >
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
    </VerdictHero>
  );
}

export default Verdict;
