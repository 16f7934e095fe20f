import { mailPreferences } from '../../common/schemas/me.js';
import { useCan, usePreferences } from '../../hooks/account.js';
import { useNotificationPermission } from '../../hooks/notifications.js';
import { useWords } from '../../hooks/words.js';
import { optionsOf } from '../../utils/options.js';
import { LabelledChoices, Panel, Text, Toggle } from '../global/index.js';
import NotificationsBanner from './NotificationsBanner.jsx';

function NotificationSettings() {
  const { t } = useWords();
  const [preferences, save] = usePreferences();
  const permission = useNotificationPermission();
  const attends = useCan('meetings.attend');

  return (
    <Panel padded icon="notifications-outline" title={t('notifications.title')}>
      <NotificationsBanner />
      {attends && (
        <Toggle
          label={t('notifications.reminders')}
          hint={t('notifications.remindersHint')}
          value={!preferences.muteReminders}
          onChange={wanted => save({ muteReminders: !wanted })}
        />
      )}
      <Toggle
        label={t('notifications.notices')}
        hint={t('notifications.noticesHint')}
        value={!preferences.muteAnnouncements}
        onChange={wanted => save({ muteAnnouncements: !wanted })}
      />
      {attends && <Text color="muted">{t('notifications.alwaysSent')}</Text>}
      <LabelledChoices
        label={t('notifications.byMail')}
        hint={t(`notifications.mailHint.${preferences.mailPreference}`)}
        options={optionsOf(t, 'notifications.mail', mailPreferences)}
        value={preferences.mailPreference}
        onChange={mailPreference => save({ mailPreference })}
      />
      {permission === 'unavailable' && (
        <Text color="muted">{t('notifications.notInBrowser')}</Text>
      )}
    </Panel>
  );
}

export default NotificationSettings;
