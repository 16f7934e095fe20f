import { useWords } from '../../hooks/words.js';
import { Banner, Button, NameList } from '../global/index.js';

/** Names stay here once they are seen to, or the rows below would move under a finger. */
function Awaited({ sheet: { event, awaited, changes, change, isLocked } }) {
  const { t } = useWords();
  const kind = event.doorUsed ? 'missing' : 'assumed';
  const undecided = awaited.filter(
    ({ memberId }) => !changes[memberId]?.result,
  );

  return (
    <Banner
      icon="help-circle-outline"
      text={t(`attendance.sheet.awaited.${kind}`, { count: awaited.length })}
    >
      <NameList members={awaited} />
      <Button
        look="outline"
        icon="checkmark-done"
        label={t('attendance.sheet.markPresent', { count: undecided.length })}
        disabled={isLocked || undecided.length === 0}
        onPress={() => change(undecided, { result: 'present' })}
      />
    </Banner>
  );
}

export default Awaited;
