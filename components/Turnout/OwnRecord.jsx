import { useWords } from '../../hooks/words.js';
import { placeOfMakeup } from '../../utils/makeups.js';
import { HeroLine } from '../global/index.js';

/** What the closed sheet says of the member, for a hero card. */
function OwnRecord({ record: { result, makeup } }) {
  const { t, format } = useWords();
  return (
    <>
      <HeroLine icon="person-outline">{t(`turnout.you.${result}`)}</HeroLine>
      {makeup && (
        <HeroLine icon="swap-horizontal">
          {t(makeup.fromBook ? 'attendance.result.madeUp' : 'turnout.madeUp', {
            place: placeOfMakeup(format, makeup),
            day: format.day(makeup.date),
          })}
        </HeroLine>
      )}
    </>
  );
}

export default OwnRecord;
