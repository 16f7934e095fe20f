import { googleFeedLink } from '../../common/googleCalendar.js';
import { useCopy } from '../../hooks/links.js';
import { useOpenLink } from '../../hooks/openLink.js';
import { useWords } from '../../hooks/words.js';
import { Button, Text } from '../global/index.js';

function FeedAddress({ url }) {
  const { t } = useWords();
  const open = useOpenLink('calendar.feed.noApp');
  const copy = useCopy('calendar.feed.copied');
  const webcalUrl = url.replace(/^https?/, 'webcal');

  return (
    <>
      <Text>{t('calendar.feed.howTo')}</Text>
      <Text selectable size="caption" className="rounded-control bg-page p-3">
        {url}
      </Text>
      <Button
        icon="calendar-outline"
        label={t('calendar.feed.subscribe')}
        onPress={() => open(webcalUrl)}
      />
      <Button
        look="outline"
        icon="copy-outline"
        label={t('calendar.feed.copy')}
        onPress={() => copy(url)}
      />
      <Text>{t('calendar.feed.googleLimits')}</Text>
      <Button
        look="outline"
        label={t('calendar.feed.google')}
        onPress={() => open(googleFeedLink(webcalUrl))}
      />
    </>
  );
}

export default FeedAddress;
