import { useWords } from '../../hooks/words.js';
import { useYear } from '../../hooks/years.js';
import { Hero, HeroLine } from '../global/index.js';

function stateOf({ ahead, from }, planned) {
  if (ahead <= 0) return 'present';
  if (!planned) return 'fresh';
  return planned === from ? 'prepared' : 'offDay';
}

/** Names the year, and says when its seats take over. They may be `planned` to already. */
function YearHeading({ year, planned }) {
  const { t, format } = useWords();
  const shown = useYear(year);
  return (
    <Hero
      eyebrow={t(shown.ahead > 0 ? 'years.next' : 'years.this')}
      title={shown.label}
    >
      <HeroLine>
        {t(`years.intro.${stateOf(shown, planned)}`, {
          date: format.date(shown.from),
          planned: planned && format.date(planned),
        })}
      </HeroLine>
    </Hero>
  );
}

export default YearHeading;
