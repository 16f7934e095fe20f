import { View } from 'react-native';
import { results } from '../../common/schemas/attendance.js';
import { useHasPassed } from '../../hooks/clubTime.js';
import { useConfirm } from '../../hooks/dialog.js';
import { useSaveSheet, useTickActions, useTicks } from '../../hooks/sheet.js';
import { useWords } from '../../hooks/words.js';
import { Button, IconButton, Text } from '../global/index.js';

/** The running totals, with the buttons that save or discard the ticks. */
function SheetFooter({ event, rows }) {
  const { t } = useWords();
  const confirm = useConfirm();
  const started = useHasPassed(event.startsAt);
  const ticks = useTicks(event.id);
  const { drop } = useTickActions(event.id);
  const save = useSaveSheet(event.id, rows);

  const held = event.status === 'held';
  const changed = Object.keys(ticks).length > 0;
  const countOf = wanted =>
    rows.filter(row => (ticks[row.memberId] ?? row).result === wanted).length;
  const totals = results
    .map(name => t(`attendance.counts.${name}`, { [name]: countOf(name) }))
    .join(' · ');

  const send = async () => {
    const agreed =
      held ||
      (await confirm({
        title: t('attendance.sheet.closeQuestion'),
        message: t('attendance.sheet.closeMessage', { totals }),
        action: t('attendance.sheet.close'),
        look: 'solid',
      }));
    if (agreed) save.mutate(ticks);
  };

  const discard = async () => {
    const agreed = await confirm({
      title: t('attendance.sheet.discardQuestion'),
      action: t('attendance.sheet.discard'),
    });
    if (agreed) drop(ticks);
  };

  return (
    <>
      <Text bold aria-live="polite" className="text-center">
        {totals}
      </Text>
      {held && changed && (
        <Text color="waitingDeep" className="text-center">
          {t('attendance.sheet.unsaved')}
        </Text>
      )}
      <View className="flex-row items-center gap-2">
        <Button
          label={t(`attendance.sheet.${held ? 'correct' : 'close'}`)}
          disabled={held ? !changed : !started || event.status === 'cancelled'}
          busy={save.isPending}
          onPress={send}
          className="flex-1"
        />
        {changed && (
          <IconButton
            icon="arrow-undo-outline"
            label={t('attendance.sheet.discard')}
            onPress={discard}
          />
        )}
      </View>
    </>
  );
}

export default SheetFooter;
