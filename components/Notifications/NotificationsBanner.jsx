import { useNotificationPermission } from '../../hooks/notifications.js';
import { useWords } from '../../hooks/words.js';
import { platform } from '../../platform/current.js';
import { Banner, Button } from '../global/index.js';

function NotificationsBanner() {
  const { t } = useWords();
  if (useNotificationPermission() !== 'denied') return null;
  return (
    <Banner icon="notifications-off-outline" text={t('notifications.denied')}>
      <Button
        look="outline"
        icon="settings-outline"
        label={t('notifications.openSettings')}
        onPress={platform.notifications.openSettings}
      />
    </Banner>
  );
}

export default NotificationsBanner;
