import { View } from 'react-native';
import { useCan } from '../../hooks/account.js';
import { useFromDoor, useOpenSheet } from '../../hooks/door.js';
import { useWords } from '../../hooks/words.js';
import { dismissTaps, resendTaps } from '../../services/doorTaps.js';
import { describeFailure } from '../../utils/failures.js';
import { Button, ConfirmButton, Problem, Text } from '../global/index.js';

const SHARE = 'shrink grow basis-label';

/**
 * Taps that one event refused for one reason: whose they are, and what to do. On the
 * sheet itself, `onCorrect(taps)` enters them.
 */
function RefusedGroup({ taps, onCorrect }) {
  const { t, format } = useWords();
  const [{ eventId, event, refusal, time }] = taps;
  const mayCorrect = useCan('attendance.record');
  const openSheet = useOpenSheet(eventId);
  const status = useFromDoor(eventId, door => door.event.status);
  const belongOnSheet = mayCorrect && refusal.code === 'meetingClosed';
  const ownAdvice = belongOnSheet ? 'correct' : 'mend';

  return (
    <View className="gap-2 rounded-card border-2 border-absent bg-white p-4">
      <Problem
        text={t('attendance.door.refused.title', { count: taps.length })}
      />
      <Text color="muted">{`${format.day(time)} · ${format.eventName(event)}`}</Text>
      <Text>
        {t(`attendance.door.refused.${mayCorrect ? ownAdvice : 'tell'}`, {
          reason: describeFailure(t, refusal),
        })}
      </Text>
      {taps.map(tap => (
        <Text key={tap.id} bold>
          {t(`attendance.door.refused.${tap.arrived ? 'arrived' : 'undone'}`, {
            name: tap.name,
            time: format.time(tap.time),
          })}
        </Text>
      ))}
      <View className="flex-row flex-wrap gap-2">
        {belongOnSheet && (
          <Button
            label={t(
              `attendance.door.refused.${onCorrect ? 'enter' : 'toSheet'}`,
            )}
            onPress={onCorrect ? () => onCorrect(taps) : openSheet}
            className={SHARE}
          />
        )}
        {status === 'scheduled' && (
          <Button
            look="outline"
            label={t('attendance.door.refused.resend')}
            onPress={() => resendTaps(taps)}
            className={SHARE}
          />
        )}
        <ConfirmButton
          label={t('attendance.door.refused.dismiss')}
          question={t('attendance.door.refused.dismissQuestion')}
          message={t('attendance.door.refused.dismissMessage')}
          onConfirm={() => dismissTaps(taps)}
          className={SHARE}
        />
      </View>
    </View>
  );
}

export default RefusedGroup;
