import { View } from 'react-native';
import { useConfirm } from '../../hooks/dialog.js';
import { useWide } from '../../hooks/layout.js';
import { useWords } from '../../hooks/words.js';
import { describeTotals, totalsOf } from '../../utils/sheet.js';
import { Button, IconButton, Text } from '../global/index.js';
import CloseButton from './CloseButton.jsx';

/** The running totals, with the buttons that save or discard the changes. */
function SheetFooter({ sheet }) {
  const { t } = useWords();
  const wide = useWide();
  const confirm = useConfirm();
  const { isChanged, isSaving } = sheet;
  const held = sheet.event.status === 'held';
  const totals = describeTotals(t, totalsOf(sheet.people));

  const discard = async () => {
    const agreed = await confirm({
      title: t('attendance.sheet.discardQuestion'),
      action: t('attendance.sheet.discard'),
    });
    if (agreed) await sheet.discard();
  };

  return (
    <View
      className={
        wide ? 'flex-row flex-wrap items-center justify-end gap-x-5' : 'gap-2'
      }
    >
      <Text bold aria-live="polite" className="text-center">
        {totals}
      </Text>
      {held && isChanged && (
        <Text color="waitingDeep" className="text-center">
          {t('attendance.sheet.unsaved')}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-2 ${wide ? 'w-[20rem]' : ''}`}
      >
        {held ? (
          <Button
            label={t('attendance.sheet.correct')}
            disabled={!isChanged}
            busy={isSaving}
            onPress={sheet.save}
            className="flex-1"
          />
        ) : (
          <CloseButton sheet={sheet} totals={totals} />
        )}
        {(isChanged || sheet.hasLeftovers) && (
          <IconButton
            icon="arrow-undo-outline"
            label={t('attendance.sheet.discard')}
            disabled={isSaving}
            onPress={discard}
          />
        )}
      </View>
    </View>
  );
}

export default SheetFooter;
