import { useWords } from '../../hooks/words.js';
import { ReminderChoice, SilenceChoice } from '../EventEditor/index.js';
import { Panel, TextField } from '../global/index.js';

function SeriesNotices() {
  const { t } = useWords();
  return (
    <Panel padded icon="notifications-outline" title={t('series.notices')}>
      <TextField
        name="inviteDaysBefore"
        label={t('series.inviteDays')}
        hint={t('series.inviteDaysHint')}
        inputMode="numeric"
      />
      <TextField
        name="deadlineHoursBefore"
        label={t('series.deadlineHours')}
        inputMode="numeric"
      />
      <ReminderChoice />
      <SilenceChoice />
    </Panel>
  );
}

export default SeriesNotices;
