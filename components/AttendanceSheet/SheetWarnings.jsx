import { useWaitingTaps } from '../../hooks/doorTaps.js';
import { useWords } from '../../hooks/words.js';
import { RefusedTaps } from '../Door/index.js';
import { Banner } from '../global/index.js';
import Awaited from './Awaited.jsx';
import LeftOut from './LeftOut.jsx';

/** Whatever may make the sheet wrong as it stands, each with its remedy. */
function SheetWarnings({ sheet }) {
  const { t } = useWords();
  const { event, awaited, leftOut, change, isLocked } = sheet;
  const { length: count } = useWaitingTaps(event.id);

  const enterTaps = taps =>
    taps.forEach(tap =>
      change([tap], { result: tap.arrived ? 'present' : 'absent' }),
    );

  return (
    <>
      {count > 0 && (
        <Banner
          icon="cloud-upload-outline"
          text={t('attendance.sheet.tapsWait', { count })}
        />
      )}
      <RefusedTaps eventId={event.id} onCorrect={enterTaps} />
      {sheet.hasLeftovers && (
        <Banner text={t('attendance.sheet.leftover.here')} />
      )}
      {awaited.length > 0 && <Awaited sheet={sheet} />}
      {leftOut.length > 0 && (
        <LeftOut people={leftOut} disabled={isLocked} onAdd={change} />
      )}
    </>
  );
}

export default SheetWarnings;
