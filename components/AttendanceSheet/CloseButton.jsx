import { useWaitingTaps } from '../../hooks/doorTaps.js';
import { useToldApart } from '../../hooks/namesakes.js';
import { useWords } from '../../hooks/words.js';
import { ConfirmButton } from '../global/index.js';

/** Saves the sheet as it was when the question was put, whatever has been read since. */
function CloseButton({ sheet, totals }) {
  const { t } = useWords();
  const { event, people, isLocked, isSaving } = sheet;
  const waiting = useWaitingTaps(event.id).length;
  const overlooked = useToldApart(
    people.filter(({ arrived, result }) => arrived && result !== 'present'),
  );
  const names = overlooked
    .map(({ name }) => name)
    .join(t('members.nameSeparator'));
  const paragraphs = [
    totals,
    names && t('attendance.sheet.overlooked', { names }),
    waiting > 0 && t('attendance.sheet.tapsWait', { count: waiting }),
    event.doorUsed && t('attendance.sheet.otherDoors'),
    t('attendance.sheet.closeMessage'),
  ];

  return (
    <ConfirmButton
      look="solid"
      label={t('attendance.sheet.close')}
      question={t('attendance.sheet.closeQuestion')}
      message={paragraphs.filter(Boolean).join('\n\n')}
      actionLook="solid"
      disabled={isLocked && !isSaving}
      busy={isSaving}
      onConfirm={sheet.save}
      className="flex-1"
    />
  );
}

export default CloseButton;
